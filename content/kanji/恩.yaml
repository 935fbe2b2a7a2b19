readings:
  - { text: オン, stage: elementary }
radical: { form: 心, name: こころ, strokeCount: 4, number: 61 }
meaning: 人から受けた、ありがたい親切。めぐみ。
usages:
  - 恩[おん]人[じん]
  - 恩[おん]返[がえ]し
  - 恩[おん]師[し]
  - 謝[しゃ]恩[おん]会[かい]
origin: 「因（イン→オン）」は、しき物の上に人がねている形で、ここでは音を受け持つ。下に「心」を置いて、人を思いやり、大切にする気持ちを表した。
components:
  - { strokeRanges: [[1, 6]], role: sound, label: オン }
  - { strokeRanges: [[7, 10]], role: meaning, label: 心 }
writingHint: 中の「大」を書いてから、6画目で囲みをとじよう。
