readings:
  - { text: ケツ, stage: juniorHigh }
  - { text: あな, stage: elementary }
radical: { form: 穴, name: あな, strokeCount: 5, number: 116 }
meaning: くぼんだところ。向こうまでつきぬけたあな。
usages:
  - 穴[あな]
  - 落[お]とし穴[あな]
  - 節[ふし]穴[あな]
  - 毛[け]穴[あな]
promptPhrase: 地[じ]面[めん]に穴[あな]をほる
origin: 土をほって作った住まいの、入り口の形だという説がある。ほらあなのことから、広く「あな」を表す。
components:
  - { strokeRanges: [[1, 5]], role: picture, label: ほらあな }
writingHint: うかんむりの下は「八」の形で、左、右の順に書こう。
