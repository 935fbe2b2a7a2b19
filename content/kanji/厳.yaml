readings:
  - { text: ゲン, stage: elementary }
  - { text: ゴン, stage: highSchool }
  - { text: おごそ.か, stage: juniorHigh }
  - { text: きび.しい, stage: elementary }
radical: { form: ⺍, name: つかんむり, strokeCount: 3, number: 42 }
meaning: 少しもゆるめない。きびしい。おごそか。
usages:
  - 厳[げん]重[じゅう]
  - 厳[げん]守[しゅ]
  - 厳[げん]禁[きん]
  - 厳[きび]しい
origin: もとの字は「嚴（ゲン）」で、上は「口」が二つ、下は音を表す部分。口やかましく言い聞かせることから、「きびしい」意味になったという説がある。
components:
  - { strokeRanges: [[1, 3]], role: meaning, label: もとは口 }
  - { strokeRanges: [[4, 17]], role: sound, label: ゲン }
writingHint: 「耳」の上にある、短い6画目と7画目を落とさないでね。
