readings:
  - { text: ソウ, stage: elementary }
radical: { form: 尸, name: しかばね, strokeCount: 3, number: 44 }
meaning: いくつも重なったもの。人々を分けたまとまり。
usages:
  - 地[ち]層[そう]
  - 高[こう]層[そう]ビル
  - 断[だん]層[そう]
  - オゾン層[そう]
promptPhrase: 地[ち]層[そう]の中[なか]の化[か]石[せき]
origin: しかばねは、ここでは屋根の形。「曽（ソウ）」は音と「重なる」という意味を表す。屋根が何重にもなった高い建物から、重なりの意味になった。
components:
  - { strokeRanges: [[1, 3]], role: meaning, label: 屋根 }
  - { strokeRanges: [[4, 14]], role: sound, label: ソウ }
writingHint: 中は「田」が上で「日」が下だから、逆にしないでね。
