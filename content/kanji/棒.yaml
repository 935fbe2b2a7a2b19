readings:
  - { text: ボウ, stage: elementary }
radical: { form: 木, name: きへん, strokeCount: 4, number: 75 }
meaning: 細長い木や金属。まっすぐに引いた線。
usages:
  - 鉄[てつ]棒[ぼう]
  - 棒[ぼう]グラフ
  - 綿[めん]棒[ぼう]
  - 相[あい]棒[ぼう]
promptPhrase: 鉄[てつ]棒[ぼう]で遊[あそ]ぶ
origin: 手に持って使う細長い木のことで、きへんがつく。音を示す「奉（ホウ→ボウ）」は、両手でものをささげ持つ形からできた字。
components:
  - { strokeRanges: [[1, 4]], role: meaning, label: 木 }
  - { strokeRanges: [[5, 12]], role: sound, label: ボウ }
writingHint: 右側の横画は、上に三本、下に二本と覚えよう。
