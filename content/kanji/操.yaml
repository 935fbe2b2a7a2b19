readings:
  - { text: ソウ, stage: elementary }
  - { text: みさお, stage: highSchool }
  - { text: あやつ.る, stage: juniorHigh }
radical: { form: 扌, name: てへん, strokeCount: 3, number: 64 }
meaning: 手で思いどおりに動かす。心をかたく守る。
usages:
  - 体[たい]操[そう]
  - 操[そう]作[さ]
  - 操[そう]縦[じゅう]
promptPhrase: ラジオ体[たい]操[そう]
origin: てへんが手を、右の部分が「ソウ」の音を表す。手にしっかり持つことから、うまく動かす意味や、自分の考えを守り通す意味になった。
components:
  - { strokeRanges: [[1, 3]], role: meaning, label: 手 }
  - { strokeRanges: [[4, 16]], role: sound, label: ソウ }
writingHint: 三つの「口」は、上、左下、右下の順に小さく書こう。
