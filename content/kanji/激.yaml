readings:
  - { text: ゲキ, stage: elementary }
  - { text: はげ.しい, stage: elementary }
radical: { form: 氵, name: さんずい, strokeCount: 3, number: 85 }
meaning: 勢いがとても強い。心が強く動く。
usages:
  - 感[かん]激[げき]
  - 急[きゅう]激[げき]
  - 激[げき]流[りゅう]
  - 激[はげ]しい
origin: 水が岩にぶつかって、しぶきを上げる様子から、「はげしい」意味を表す。さんずいが水を、右の部分がゲキという音を示す。
components:
  - { strokeRanges: [[1, 3]], role: meaning, label: 水 }
  - { strokeRanges: [[4, 16]], role: sound, label: ゲキ }
writingHint: 真ん中は「白」の下に「方」で、4画目の短い「ノ」を落としやすいよ。
