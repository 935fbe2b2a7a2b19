readings:
  - { text: ユウ, stage: elementary }
  - { text: やさ.しい, stage: juniorHigh }
  - { text: すぐ.れる, stage: juniorHigh }
radical: { form: 亻, name: にんべん, strokeCount: 2, number: 9 }
meaning: やさしい。すぐれている。役者。
usages:
  - 優[ゆう]勝[しょう]
  - 優[ゆう]先[せん]
  - 俳[はい]優[ゆう]
  - 優[やさ]しい
promptPhrase: 大[たい]会[かい]で優[ゆう]勝[しょう]する
origin: もとは、しなやかにまう役者のこと。にんべんがその人で、「憂（ユウ）」は音を示す。一説には、その美しい身ぶりから、「やさしい」「すぐれる」の意味が生まれたという。
components:
  - { strokeRanges: [[1, 2]], role: meaning, label: 人 }
  - { strokeRanges: [[3, 17]], role: sound, label: ユウ }
writingHint: 右側の真ん中にある「心」（11〜14画目）は、平たく小さく書こう。
