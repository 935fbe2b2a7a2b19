readings:
  - { text: ショウ, stage: elementary }
  - { text: きず, stage: elementary }
  - { text: いた.む, stage: juniorHigh }
  - { text: いた.める, stage: juniorHigh }
radical: { form: 亻, name: にんべん, strokeCount: 2, number: 9 }
meaning: けが。きず。体や心をいためる。
usages:
  - 傷[きず]口[ぐち]
  - 傷[きず]つく
  - 負[ふ]傷[しょう]
  - 軽[けい]傷[しょう]
promptPhrase: 傷[きず]口[ぐち]を消[しょう]毒[どく]する
origin: 右の部分はショウという音を表し、矢で受けたきずの意味を持つという説がある。にんべんをつけて、人がけがをすることを表す。
components:
  - { strokeRanges: [[1, 2]], role: meaning, label: 人 }
  - { strokeRanges: [[3, 13]], role: sound, label: ショウ }
writingHint: 右下は「易」より一画多く、「日」の下に横画（9画目）が入るよ。
