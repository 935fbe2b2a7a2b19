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
origin: 初めは、足を水で清めることだけをいう字だった。さんずいがその水で、「先（セン）」は音を示す。今では、何をあらうときにも使う。
components:
  - { strokeRanges: [[1, 3]], role: meaning, label: 水 }
  - { strokeRanges: [[4, 9]], role: sound, label: セン }
writingHint: 最後の9画目は、右へ曲げてから上にはねるよ。
