readings:
  - { text: ヨク, stage: elementary }
radical: { form: 羽, name: はね, strokeCount: 6, number: 124 }
meaning: その次の。日や年などの前につける言葉。
usages:
  - 翌[よく]日[じつ]
  - 翌[よく]朝[あさ]
  - 翌[よく]年[ねん]
  - 翌[よく]週[しゅう]
promptPhrase: 遠[えん]足[そく]の翌[よく]日[じつ]
origin: もとは、つばさをえがいた字。音が同じだったので「次の日」の意味に借りて使い、あとから音を示す「立（リュウ→ヨク）」を加えたという説がある。
components:
  - { strokeRanges: [[1, 6]], role: meaning, label: つばさ }
  - { strokeRanges: [[7, 11]], role: sound, label: ヨク }
writingHint: 「羽」の下は「立」で、「白」を書くと「習」になってしまうよ。
