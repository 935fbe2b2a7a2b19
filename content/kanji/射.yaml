readings:
  - { text: シャ, stage: elementary }
  - { text: い.る, stage: elementary }
radical: { form: 寸, name: すん, strokeCount: 3, number: 41 }
meaning: 矢をいる。光や水などを勢いよく出す。
usages:
  - 注[ちゅう]射[しゃ]
  - 発[はっ]射[しゃ]
  - 反[はん]射[しゃ]
  - 射[い]る
origin: 左の「身」は、弓に矢をつがえた形が変わったものだという説がある。手を表す「寸（スン）」と合わせて、矢をいることを表す。
components:
  - { strokeRanges: [[1, 7]], role: picture, label: 弓と矢 }
  - { strokeRanges: [[8, 10]], role: meaning, label: 手 }
writingHint: 6画目は右上へ、7画目は左下へと、向きが逆になるので気をつけよう。
