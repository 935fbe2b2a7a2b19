readings:
  - { text: ダン, stage: elementary }
  - { text: あたた.か, stage: elementary }
  - { text: あたた.かい, stage: elementary }
  - { text: あたた.まる, stage: elementary }
  - { text: あたた.める, stage: elementary }
radical: { form: 日, name: ひへん, strokeCount: 4, number: 72 }
meaning: 気温がほどよく、あたたかい。あたたかくする。
usages:
  - 温[おん]暖[だん]
  - 暖[あたた]かい
  - 暖[だん]流[りゅう]
  - 暖[あたた]める
promptPhrase: 温[おん]暖[だん]な気[き]候[こう]
origin: ひへんは太陽、「爰（エン→ダン）」は音を表す。日ざしを受けて、ぽかぽかとあたたかいことをいう。
components:
  - { strokeRanges: [[1, 4]], role: meaning, label: 太陽 }
  - { strokeRanges: [[5, 13]], role: sound, label: ダン }
writingHint: 9画目と10画目の横画を二本書いてから、長い左はらいに進もう。
