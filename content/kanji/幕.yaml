readings:
  - { text: マク, stage: elementary }
  - { text: バク, stage: elementary }
radical: { form: 巾, name: はば, strokeCount: 3, number: 50 }
meaning: 仕切りの布。しばいの区切り。武士の政府。
usages:
  - 開[かい]幕[まく]
  - 幕[ばく]府[ふ]
  - 字[じ]幕[まく]
  - 幕[ばく]末[まつ]
promptPhrase: 大[たい]会[かい]が開[かい]幕[まく]する
origin: 布を表す「巾（キン）」と、音を表す「莫（バク）」で、おおいかくす布のこと。武士のかしらが戦場でまくを張って本部にしたことから、「幕府」の言葉もできた。
components:
  - { strokeRanges: [[1, 10]], role: sound, label: バク }
  - { strokeRanges: [[11, 13]], role: meaning, label: 布 }
writingHint: 9画目と10画目を左右に大きく開き、その間に残りの三画を入れよう。
