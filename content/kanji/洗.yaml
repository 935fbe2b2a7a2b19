readings:
  - { text: セン, stage: elementary }
  - { text: あら.う, stage: elementary }
radical: { form: 氵, name: さんずい, strokeCount: 3, number: 85 }
meaning: 水でよごれを落として、きれいにする。
usages:
  - 洗[あら]う
  - 洗[せん]面[めん]所[じょ]
  - 洗[せん]顔[がん]
  - 手[て]洗[あら]い
promptPhrase: 手[て]を洗[あら]う
origin: 水を表すさんずいに、音を表す「先（セン）」をそえた字。もとは足を水で清めることで、のちに、何をあらうときにも使うようになった。
components:
  - { strokeRanges: [[1, 3]], role: meaning, label: 水 }
  - { strokeRanges: [[4, 9]], role: sound, label: セン }
writingHint: 最後の9画目は、右へ曲げてから上にはねるよ。
