readings:
  - { text: サイ, stage: elementary }
  - { text: す.む, stage: elementary }
  - { text: す.ます, stage: elementary }
radical: { form: 氵, name: さんずい, strokeCount: 3, number: 85 }
meaning: 物事が終わる。こまっている人を助ける。
usages:
  - 救[きゅう]済[さい]
  - 経[けい]済[ざい]
  - 返[へん]済[さい]
  - 済[す]む
origin: もとの字は「濟（サイ）」。さんずいと、音を表す「斉（セイ→サイ）」で、川をわたることを表す。そこから「すくう」「なしとげる」意味が生まれた。
components:
  - { strokeRanges: [[1, 3]], role: meaning, label: 水 }
  - { strokeRanges: [[4, 11]], role: sound, label: サイ }
writingHint: 右下は「月」とちがい、左、中の横画二本、右のたて画の順だよ。
