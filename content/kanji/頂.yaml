readings:
  - { text: チョウ, stage: elementary }
  - { text: いただ.く, stage: elementary }
  - { text: いただき, stage: elementary }
radical: { form: 頁, name: おおがい, strokeCount: 9, number: 181 }
meaning: いちばん高いところ。ありがたくもらう。
usages:
  - 山[さん]頂[ちょう]
  - 頂[ちょう]点[てん]
  - 頂[いただ]く
  - 頂[いただき]
promptPhrase: 山[さん]頂[ちょう]に登[のぼ]る
origin: おおがいは人の頭を表し、「丁（チョウ）」が音を示す。頭のてっぺんのことから、山のてっぺんや、ものを頭の上にささげて受け取ることも表すようになった。
components:
  - { strokeRanges: [[1, 2]], role: sound, label: チョウ }
  - { strokeRanges: [[3, 11]], role: meaning, label: 頭 }
writingHint: 右側は「貝」の上に、横画（3画目）と短い左はらい（4画目）があるよ。
