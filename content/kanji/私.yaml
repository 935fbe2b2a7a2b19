readings:
  - { text: シ, stage: elementary }
  - { text: わたくし, stage: elementary }
  - { text: わたし, stage: elementary }
radical: { form: 禾, name: のぎへん, strokeCount: 5, number: 115 }
meaning: 自分。自分だけに関係すること。
usages:
  - 私[わたし]たち
  - 私[わたくし]
  - 私[し]鉄[てつ]
  - 私[し]服[ふく]
promptPhrase: 私[わたし]たちの町[まち]
origin: のぎへんはイネ、「厶（シ）」は音と、かかえこむ意味を持つという説がある。とれたイネを自分のものにすることから、「わたくし」を表す。
components:
  - { strokeRanges: [[1, 5]], role: meaning, label: イネ }
  - { strokeRanges: [[6, 7]], role: sound, label: シ }
writingHint: のぎへんは「ノ」から始めて、右側の「ム」は二画で書こう。
