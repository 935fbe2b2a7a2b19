readings:
  - { text: チョウ, stage: elementary }
  - { text: しお, stage: elementary }
radical: { form: 氵, name: さんずい, strokeCount: 3, number: 85 }
meaning: 海の水の満ち引きや流れ。世の中の動き。
usages:
  - 満[まん]潮[ちょう]
  - 潮[しお]風[かぜ]
  - 黒[くろ]潮[しお]
  - 風[ふう]潮[ちょう]
promptPhrase: 満[まん]潮[ちょう]の時[じ]刻[こく]
origin: 朝に満ちてくる海の水がもとの意味で、さんずいに「朝（チョウ）」と書き、音も「朝」から来ている。やがて、しおの満ち引き全体を指すようになった。
components:
  - { strokeRanges: [[1, 3]], role: meaning, label: 水 }
  - { strokeRanges: [[4, 15]], role: sound, label: チョウ }
writingHint: 三つの部分が横にならぶので、どれも細長く書こう。
