readings:
  - { text: チ, stage: elementary }
  - { text: ね, stage: elementary }
  - { text: あたい, stage: juniorHigh }
radical: { form: 亻, name: にんべん, strokeCount: 2, number: 9 }
meaning: もののねだん。ねうち。数の大きさ。
usages:
  - 価[か]値[ち]
  - 値[ね]段[だん]
  - 数[すう]値[ち]
  - 値[ね]上[あ]げ
promptPhrase: 価[か]値[ち]のある絵[え]
origin: にんべんに、音を表す「直（チョク→チ）」をそえた字。もとは「ぴったり当たる」という意味で、そこから、品物に見合うねだんやねうちを表すようになった。
components:
  - { strokeRanges: [[1, 2]], role: meaning, label: 人 }
  - { strokeRanges: [[3, 10]], role: sound, label: チ }
writingHint: 最後の10画目は、たてから横へ、一画で続けて書くよ。
