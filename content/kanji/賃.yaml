readings:
  - { text: チン, stage: elementary }
radical: { form: 貝, name: かい, strokeCount: 7, number: 154 }
meaning: 仕事をしてもらったり、借りたりしてはらうお金。
usages:
  - 家[や]賃[ちん]
  - 運[うん]賃[ちん]
  - 賃[ちん]金[ぎん]
  - 電[でん]車[しゃ]賃[ちん]
promptPhrase: 家[や]賃[ちん]をはらう
origin: 「貝」は昔のお金。仕事を任せる意味の「任」と合わせて、やとった人にはらうお金を表す。「任（ニン→チン）」は音を表すという説もある。
components:
  - { strokeRanges: [[1, 6]], role: meaning, label: 任せる }
  - { strokeRanges: [[7, 13]], role: meaning, label: お金 }
writingHint: 上は「任」で、「代」と書くと「貸」になってしまうよ。
