readings:
  - { text: コン, stage: elementary }
  - { text: こま.る, stage: elementary }
radical: { form: 囗, name: くにがまえ, strokeCount: 3, number: 31 }
meaning: どうしてよいかわからず苦しむ。こまる。
usages:
  - 困[こん]難[なん]
  - 貧[ひん]困[こん]
  - 困[こま]る
origin: せまい囲いの中に「木」がとじこめられた形。一説には、木がのびられずに苦しむ様子が、「こまる」という意味のもとだという。
components:
  - { strokeRanges: [[1, 2], [7, 7]], role: meaning, label: 囲い }
  - { strokeRanges: [[3, 6]], role: meaning, label: 木 }
writingHint: 中の「木」を書き終えてから、7画目で下をとじよう。
