readings:
  - { text: シャ, stage: elementary }
  - { text: す.てる, stage: elementary }
radical: { form: 扌, name: てへん, strokeCount: 3, number: 64 }
meaning: いらないものとして手放す。すてる。
usages:
  - 捨[す]てる
  - 使[つか]い捨[す]て
  - 四[し]捨[しゃ]五[ご]入[にゅう]
  - 切[き]り捨[す]て
promptPhrase: ごみを捨[す]てる
origin: 「舎（シャ）」は音を表し、昔は「手放す」意味にも使われた。てへんをつけて、手からはなしてすてることを表す。
components:
  - { strokeRanges: [[1, 3]], role: meaning, label: 手 }
  - { strokeRanges: [[4, 11]], role: sound, label: シャ }
writingHint: 「拾」とそっくりだけれど、屋根の下は「土」と「口」だよ。
