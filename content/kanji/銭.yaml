readings:
  - { text: セン, stage: elementary }
  - { text: ぜに, stage: juniorHigh }
radical: { form: 金, name: かねへん, strokeCount: 8, number: 167 }
meaning: お金。また、お金の単位で、一円の百分の一。
usages:
  - 銭[せん]湯[とう]
  - 金[きん]銭[せん]
  - つり銭[せん]
  - 小[こ]銭[ぜに]
promptPhrase: 銭[せん]湯[とう]に行[い]く
origin: もとの字は「錢（セン）」で、「金」が金属を、「戔（セン）」が音を表す。初めは田畑を耕すすきのことで、その形のお金が作られたことから、お金の意味になったといわれる。
components:
  - { strokeRanges: [[1, 8]], role: meaning, label: 金属 }
  - { strokeRanges: [[9, 14]], role: sound, label: セン }
writingHint: 右側の横画は三本で、右上の点はいちばん最後に打つよ。
