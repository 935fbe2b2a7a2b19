readings:
  - { text: ロン, stage: elementary }
radical: { form: 言, name: ごんべん, strokeCount: 7, number: 149 }
meaning: すじ道を立てて考えを述べる。意見。
usages:
  - 結[けつ]論[ろん]
  - 議[ぎ]論[ろん]
  - 討[とう]論[ろん]
  - 論[ろん]文[ぶん]
promptPhrase: 結[けつ]論[ろん]を出[だ]す
origin: 右側の「侖（リン→ロン）」は音を表し、文字を書いた竹の札を順にたばねた形だという説がある。「言」と合わせて、順序よく述べることを表す。
components:
  - { strokeRanges: [[1, 7]], role: meaning, label: 言葉 }
  - { strokeRanges: [[8, 15]], role: sound, label: ロン }
writingHint: 右下のわくの中は、横画（13画目）のあとに、たて画を二本書くよ。
