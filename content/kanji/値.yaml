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
origin: にんべんの右の「直（チョク→チ）」は音を示し、「位置」の「置」にも入っている。人が出会う、ちょうど当たるという意味から、品物に見合うねだんを指すようになったという説がある。
components:
  - { strokeRanges: [[1, 2]], role: meaning, label: 人 }
  - { strokeRanges: [[3, 10]], role: sound, label: チ }
writingHint: 最後の10画目は、たてから横へ、一画で続けて書くよ。
