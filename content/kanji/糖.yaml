readings:
  - { text: トウ, stage: elementary }
radical: { form: 米, name: こめへん, strokeCount: 6, number: 119 }
meaning: さとう。あまみのもとになる成分。
usages:
  - 砂[さ]糖[とう]
  - 糖[とう]分[ぶん]
  - 黒[こく]糖[とう]
  - ぶどう糖[とう]
promptPhrase: あまい砂[さ]糖[とう]
origin: こめへんに、音を表す「唐（トウ）」を合わせた字。もとは米などから作るあめのことで、のちに、さとうを指すようになった。
components:
  - { strokeRanges: [[1, 6]], role: meaning, label: 米 }
  - { strokeRanges: [[7, 16]], role: sound, label: トウ }
writingHint: 11画目の横画は、右へつき出すよ。
