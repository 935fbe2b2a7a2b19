readings:
  - { text: シュウ, stage: elementary }
  - { text: シュ, stage: highSchool }
radical: { form: 血, name: ち, strokeCount: 6, number: 143 }
meaning: 大勢の人々。
usages:
  - 観[かん]衆[しゅう]
  - 民[みん]衆[しゅう]
  - 衆[しゅう]議[ぎ]院[いん]
  - 公[こう]衆[しゅう]電[でん]話[わ]
origin: 下の部分は、三人の人がならんだ形。上の「血」は太陽の形が変わったもので、日の下で働く大勢の人を表すという説がある。
components:
  - { strokeRanges: [[1, 6]], role: picture, label: 太陽 }
  - { strokeRanges: [[7, 12]], role: picture, label: 三人の人 }
writingHint: 上は「ノ」のある「血」で、下は、真ん中、左、右の順に書こう。
