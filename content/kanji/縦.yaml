readings:
  - { text: ジュウ, stage: elementary }
  - { text: たて, stage: elementary }
radical: { form: 糸, name: いとへん, strokeCount: 6, number: 120 }
meaning: 上下や前後の方向。たて。
usages:
  - 操[そう]縦[じゅう]
  - 縦[じゅう]断[だん]
  - 縦[たて]
  - 縦[たて]書[が]き
origin: もとの字は「縱（ジュウ）」。「従（ジュウ）」は音と、あとに続く意味を持つ。「糸」をつけて、長くのびるたて糸を表したという説がある。
components:
  - { strokeRanges: [[1, 6]], role: meaning, label: 糸 }
  - { strokeRanges: [[7, 16]], role: sound, label: ジュウ }
writingHint: 真ん中はぎょうにんべんだから、「ノ」を二つ（7画目と8画目）書こう。
