readings:
  - { text: ノウ, stage: elementary }
radical: { form: 月, name: にくづき, strokeCount: 4, number: 130 }
meaning: 頭の中にあり、考えたり体を動かしたりするところ。
usages:
  - 頭[ず]脳[のう]
  - 大[だい]脳[のう]
  - 首[しゅ]脳[のう]
  - 脳[のう]波[は]
promptPhrase: すぐれた頭[ず]脳[のう]
origin: もとの字は「腦（ノウ）」。右側は、かみの毛と、その下の頭のほねをえがいた形。体を表すにくづきをつけて、頭の中の「のう」を表す。
components:
  - { strokeRanges: [[1, 4]], role: meaning, label: 体 }
  - { strokeRanges: [[5, 7]], role: meaning, label: かみの毛 }
  - { strokeRanges: [[8, 11]], role: meaning, label: 頭 }
writingHint: 右下は、中の「メ」を書いてから、外側を囲むよ。
