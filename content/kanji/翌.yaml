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
origin: 「羽」と、音を表す「立（リュウ→ヨク）」からなるという説がある。もとは鳥のつばさに関係する字で、同じ音の「次の日」という言葉に借りて使われた。
components:
  - { strokeRanges: [[1, 6]], role: meaning, label: つばさ }
  - { strokeRanges: [[7, 11]], role: sound, label: ヨク }
writingHint: 「羽」の下は「立」で、「白」を書くと「習」になってしまうよ。
