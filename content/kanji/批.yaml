readings:
  - { text: ヒ, stage: elementary }
radical: { form: 扌, name: てへん, strokeCount: 3, number: 64 }
meaning: よいか悪いかを見分けて、意見を言う。
usages:
  - 批[ひ]判[はん]
  - 批[ひ]評[ひょう]
  - 批[ひ]判[はん]的[てき]
promptPhrase: 批[ひ]判[はん]を受[う]ける
origin: てへんと、音を表す「比（ヒ）」からなり、もとは手で打つこと。のちに、物事をつき合わせて、よしあしを決める意味に使われるようになった。
components:
  - { strokeRanges: [[1, 3]], role: meaning, label: 手 }
  - { strokeRanges: [[4, 7]], role: sound, label: ヒ }
writingHint: 「比」の左側は、短い横画（4画目）が先で、折れる5画目があとだよ。
