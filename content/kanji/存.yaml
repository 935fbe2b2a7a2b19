readings:
  - { text: ソン, stage: elementary }
  - { text: ゾン, stage: elementary }
radical: { form: 子, name: こ, strokeCount: 3, number: 39 }
meaning: そこにある。生きている。たもつ。思う。
usages:
  - 保[ほ]存[ぞん]
  - 存[そん]在[ざい]
  - 生[せい]存[ぞん]
  - 存[そん]続[ぞく]
promptPhrase: 食[しょく]品[ひん]を保[ほ]存[ぞん]する
origin: 「才（サイ→ソン）」の変わった形が音を表し、「子」と合わせて、子どもが無事に生きていることを表すという説がある。「在」を略した形と「子」からなるともいわれる。
components:
  - { strokeRanges: [[1, 3]], role: sound, label: ソン }
  - { strokeRanges: [[4, 6]], role: meaning, label: 子ども }
writingHint: 「右」の書き順とは逆で、1画目が横画、2画目が左はらいだよ。
