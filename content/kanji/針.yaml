readings:
  - { text: シン, stage: elementary }
  - { text: はり, stage: elementary }
radical: { form: 金, name: かねへん, strokeCount: 8, number: 167 }
meaning: ぬいものに使うはり。はりのように細いもの。
usages:
  - 方[ほう]針[しん]
  - 秒[びょう]針[しん]
  - 針[はり]
  - 針[はり]金[がね]
origin: 右の「十」は数ではなく、はりの形からできたという説がある。かねへんをつけて、金属で作ったはりを表す。
components:
  - { strokeRanges: [[1, 8]], role: meaning, label: 金属 }
  - { strokeRanges: [[9, 10]], role: picture, label: はり }
writingHint: かねへんの最後（8画目）は右上へ向け、「十」は横、たての順に書こう。
