readings:
  - { text: ショ, stage: elementary }
radical: { form: 罒, name: あみがしら, strokeCount: 5, number: 122 }
meaning: 役目をわりあてた役所。名前を書く。
usages:
  - 警[けい]察[さつ]署[しょ]
  - 消[しょう]防[ぼう]署[しょ]
  - 署[しょ]名[めい]
  - 部[ぶ]署[しょ]
origin: 上の部分はあみの形で、「者（シャ→ショ）」は音を表す。あみの目のように人を配置することから、持ち場や役所を表す。
components:
  - { strokeRanges: [[1, 5]], role: meaning, label: あみ }
  - { strokeRanges: [[6, 13]], role: sound, label: ショ }
writingHint: 「暑」とまちがえやすいので、上は「目」を横にした形、と覚えよう。
