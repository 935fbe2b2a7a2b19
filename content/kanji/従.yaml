readings:
  - { text: ジュウ, stage: elementary }
  - { text: ショウ, stage: highSchool }
  - { text: ジュ, stage: highSchool }
  - { text: したが.う, stage: elementary }
  - { text: したが.える, stage: elementary }
radical: { form: 彳, name: ぎょうにんべん, strokeCount: 3, number: 60 }
meaning: あとについていく。言われたとおりにする。
usages:
  - 従[じゅう]業[ぎょう]員[いん]
  - 従[じゅう]来[らい]
  - 服[ふく]従[じゅう]
  - 従[したが]う
origin: もとの字は「從（ジュウ）」で、右上は、人のあとに人が続く形だった。道と足を表す部分を加えて、ついていくことを表す。
components:
  - { strokeRanges: [[1, 3]], role: meaning, label: 道 }
  - { strokeRanges: [[4, 6]], role: meaning, label: 二人の人 }
  - { strokeRanges: [[7, 10]], role: meaning, label: 足 }
writingHint: 「徒」と似ているけれど、右上は「ソ」の下に横画だよ。
