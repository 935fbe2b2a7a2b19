readings:
  - { text: ハン, stage: elementary }
radical: { form: 王, name: おうへん, strokeCount: 4, number: 96 }
meaning: 全体をいくつかに分けた、小さなグループ。
usages:
  - 班[はん]長[ちょう]
  - 班[はん]
  - 班[はん]員[いん]
  - 救[きゅう]護[ご]班[はん]
promptPhrase: 班[はん]長[ちょう]を決[き]める
origin: 二つの「王」は、たからの玉。その間に刀を置いて、玉を二つに切り分けることを表し、分けてできた組の意味になった。
components:
  - { strokeRanges: [[1, 4]], role: meaning, label: 玉 }
  - { strokeRanges: [[5, 6]], role: meaning, label: 刀 }
  - { strokeRanges: [[7, 10]], role: meaning, label: 玉 }
writingHint: 真ん中は、短い5画目のあと、6画目を左へ長くはらうよ。
