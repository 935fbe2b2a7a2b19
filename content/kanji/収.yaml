readings:
  - { text: シュウ, stage: elementary }
  - { text: おさ.める, stage: elementary }
  - { text: おさ.まる, stage: elementary }
radical: { form: 又, name: また, strokeCount: 2, number: 29 }
meaning: 集めて中に入れる。おさまって落ち着く。
usages:
  - 回[かい]収[しゅう]
  - 収[しゅう]入[にゅう]
  - 吸[きゅう]収[しゅう]
  - 収[おさ]める
promptPhrase: 空[あ]きびんの回[かい]収[しゅう]
origin: もとの字は「收（シュウ）」。左はひもをより合わせた形で音も表し、右は手の動きを示すという説がある。ばらばらの物を一つにまとめることを表す。
components:
  - { strokeRanges: [[1, 2]], role: sound, label: シュウ }
  - { strokeRanges: [[3, 4]], role: meaning, label: 手 }
writingHint: 長いたて画が1画目で、その左の折れる画は2画目だよ。
