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
origin: こめへんがつくのは、もとは米などから作るあめのことだったから。のちに、さとうを指すようになった。トウという音は「唐（トウ）」から来ている。
components:
  - { strokeRanges: [[1, 6]], role: meaning, label: 米 }
  - { strokeRanges: [[7, 16]], role: sound, label: トウ }
writingHint: まだれの中は、10画目から12画目までを書いてから、たて画を通そう。
