readings:
  - { text: ショウ, stage: elementary }
radical: { form: 寸, name: すん, strokeCount: 3, number: 41 }
meaning: 軍やチームを率いる人。これから先。
usages:
  - 将[しょう]来[らい]
  - 将[しょう]軍[ぐん]
  - 主[しゅ]将[しょう]
  - 武[ぶ]将[しょう]
promptPhrase: 将[しょう]来[らい]の夢[ゆめ]
origin: もとの字は「將（ショウ）」。左は音を表し、右は肉を手に持つ形。肉を神にそなえる人から、「率いる人」の意味になったという説がある。
components:
  - { strokeRanges: [[1, 3]], role: sound, label: ショウ }
  - { strokeRanges: [[4, 7]], role: meaning, label: 肉 }
  - { strokeRanges: [[8, 10]], role: meaning, label: 手 }
writingHint: 左の長いたて画が1画目で、右上は「ノ」の下に「ツ」の形だよ。
