readings:
  - { text: ハイ, stage: elementary }
radical: { form: 亻, name: にんべん, strokeCount: 2, number: 9 }
meaning: しばいをする人。また、五・七・五でよむ短い詩。
usages:
  - 俳[はい]句[く]
  - 俳[はい]優[ゆう]
  - 俳[はい]人[じん]
promptPhrase: 俳[はい]句[く]をよむ
origin: にんべんと、音を表す「非（ヒ→ハイ）」で、おどけた芸を見せる人を表した。「俳句」という名前も、「おかしみ」の意味から来ている。
components:
  - { strokeRanges: [[1, 2]], role: meaning, label: 人 }
  - { strokeRanges: [[3, 10]], role: sound, label: ハイ }
writingHint: 「非」は左右とも、長い画を先に書いてから、短い三本を書くよ。
