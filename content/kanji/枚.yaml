readings:
  - { text: マイ, stage: elementary }
radical: { form: 木, name: きへん, strokeCount: 4, number: 75 }
meaning: 紙や板など、うすくて平たいものを数える言葉。
usages:
  - 一[いち]枚[まい]
  - 枚[まい]数[すう]
  - 二[に]枚[まい]貝[がい]
promptPhrase: 紙[かみ]を一[いち]枚[まい]もらう
origin: 「木」と、手にぼうを持つ形の「のぶん」で、つえやむちにする木を表したという説がある。のちに、ものを一つ一つ数える言葉になった。
components:
  - { strokeRanges: [[1, 4]], role: meaning, label: 木 }
  - { strokeRanges: [[5, 8]], role: meaning, label: 手に持つ }
writingHint: 「枝」とちがい、右側は短い左はらい（5画目）から始まるよ。
