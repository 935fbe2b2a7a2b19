readings:
  - { text: エン, stage: elementary }
  - { text: の.びる, stage: elementary }
  - { text: の.べる, stage: elementary }
  - { text: の.ばす, stage: elementary }
radical: { form: 廴, name: えんにょう, strokeCount: 3, number: 54 }
meaning: 長さや時間がのびる。予定を先にのばす。
usages:
  - 延[えん]長[ちょう]
  - 延[えん]期[き]
  - 延[の]びる
  - 延[の]ばす
promptPhrase: 試[し]合[あい]を延[えん]長[ちょう]する
origin: えんにょうは長く続く道、右上の部分は足の形だという説がある。遠くまで歩いていくことから、「のびる」意味を表す。
components:
  - { strokeRanges: [[6, 8]], role: meaning, label: 長い道 }
  - { strokeRanges: [[1, 5]], role: meaning, label: 足 }
writingHint: 右上は「任」の右側とまちがえやすいので、「ノ」の下に「止」と覚えよう。
