readings:
  - { text: ゾウ, stage: elementary }
  - { text: くら, stage: juniorHigh }
radical: { form: 艹, name: くさかんむり, strokeCount: 3, number: 140 }
meaning: ものをしまっておく。また、そのための建物。
usages:
  - 冷[れい]蔵[ぞう]庫[こ]
  - 貯[ちょ]蔵[ぞう]
  - 蔵[ぞう]書[しょ]
  - 地[じ]蔵[ぞう]
origin: もとの字は「藏（ゾウ）」で、くさかんむりと、音を表す「臧（ゾウ）」からなる。草でおおってかくすことから、大切にしまっておく意味になった。
components:
  - { strokeRanges: [[1, 3]], role: meaning, label: 草 }
  - { strokeRanges: [[4, 15]], role: sound, label: ゾウ }
writingHint: くさかんむりの次は、横画ではなく、4画目の左はらいを書くよ。
