readings:
  - { text: カン, stage: elementary }
radical: { form: ⺮, name: たけかんむり, strokeCount: 6, number: 118 }
meaning: 手軽で、こみいっていない。手紙や書き物。
usages:
  - 簡[かん]単[たん]
  - 簡[かん]潔[けつ]
  - 簡[かん]略[りゃく]
  - 木[もっ]簡[かん]
origin: 紙のない時代に文字を書いた、竹のふだのこと。だからたけかんむりがつき、「間（カン）」が音を示す。「手軽」という意味は、あとから加わった。
components:
  - { strokeRanges: [[1, 6]], role: meaning, label: 竹 }
  - { strokeRanges: [[7, 18]], role: sound, label: カン }
writingHint: たけかんむりの下は「間」だから、「門」の中には「日」を書こう。
