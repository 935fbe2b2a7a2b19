readings:
  - { text: ゲキ, stage: elementary }
radical: { form: 刂, name: りっとう, strokeCount: 2, number: 18 }
meaning: しばい。働きや動きがはげしい。
usages:
  - 劇[げき]場[じょう]
  - 演[えん]劇[げき]
  - 人[にん]形[ぎょう]劇[げき]
  - 劇[げき]薬[やく]
origin: 左はトラとイノシシが争う形で、音も表すという説がある。刀を表すりっとうがついて「はげしい」意味になり、のちに「しばい」にも使われた。
components:
  - { strokeRanges: [[1, 13]], role: sound, label: ゲキ }
  - { strokeRanges: [[14, 15]], role: meaning, label: 刀 }
writingHint: 書き始めは短いたて画で、その右の横画が2画目だよ。
