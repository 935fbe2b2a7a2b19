readings:
  - { text: ジャク, stage: juniorHigh }
  - { text: ニャク, stage: highSchool }
  - { text: わか.い, stage: elementary }
  - { text: も.しくは, stage: highSchool }
radical: { form: 艹, name: くさかんむり, strokeCount: 3, number: 140 }
meaning: 年が少なく、元気がある。わかい。
usages:
  - 若[わか]者[もの]
  - 若[わか]い
  - 若[わか]葉[ば]
  - 若[わか]手[て]
origin: 長いかみの女の人が、両手を上げておどる形だという説がある。のちに「口」が加わった。「わかい」は、日本で広まった使い方。
components:
  - { strokeRanges: [[1, 5]], role: picture, label: おどる人 }
  - { strokeRanges: [[6, 8]], role: meaning, label: 口 }
writingHint: 「右」と同じで、左はらい（4画目）が先、長い横画（5画目）があとだよ。
