readings:
  - { text: カツ, stage: juniorHigh }
  - { text: わ.る, stage: elementary }
  - { text: わり, stage: elementary }
  - { text: わ.れる, stage: elementary }
  - { text: さ.く, stage: juniorHigh }
radical: { form: 刂, name: りっとう, strokeCount: 2, number: 18 }
meaning: いくつかに分ける。全体に対するわりあい。
usages:
  - 割[わり]合[あい]
  - 役[やく]割[わり]
  - 割[わ]る
  - 分[ぶん]割[かつ]
origin: りっとうは刀、「害（ガイ→カツ）」は音を表す。刀で切り分けることから、「わる」「さく」意味を表す。
components:
  - { strokeRanges: [[1, 10]], role: sound, label: カツ }
  - { strokeRanges: [[11, 12]], role: meaning, label: 刀 }
writingHint: うかんむりの下は、横、たて（5画目）、横、横の順に書こう。
