readings:
  - { text: コク, stage: elementary }
  - { text: きざ.む, stage: elementary }
radical: { form: 刂, name: りっとう, strokeCount: 2, number: 18 }
meaning: 細かく切る。ほりつける。時間の区切り。
usages:
  - 時[じ]刻[こく]
  - 深[しん]刻[こく]
  - 刻[きざ]む
  - 小[こ]刻[きざ]み
promptPhrase: 発[はっ]車[しゃ]の時[じ]刻[こく]
origin: 音を表す「亥（ガイ→コク）」とりっとうで、刀でほりつけることを表す。水時計に目もりをきざんだことから、「とき」の意味にもなった。
components:
  - { strokeRanges: [[1, 6]], role: sound, label: コク }
  - { strokeRanges: [[7, 8]], role: meaning, label: 刀 }
writingHint: 折れる3画目のあとは、左はらいを二本書いてから点を打とう。
