readings:
  - { text: コン, stage: elementary }
  - { text: こま.る, stage: elementary }
radical: { form: 囗, name: くにがまえ, strokeCount: 3, number: 31 }
meaning: どうしてよいかわからず苦しむ。こまる。
usages:
  - 困[こん]難[なん]
  - 貧[ひん]困[こん]
  - 困[こま]る
origin: 「木」がせまい囲いの中にある形。のびられずに苦しむことから、「こまる」意味になったという説がある。
components:
  - { strokeRanges: [[1, 2], [7, 7]], role: meaning, label: 囲い }
  - { strokeRanges: [[3, 6]], role: meaning, label: 木 }
writingHint: 中は「木」。「大」を書くと「因」になるよ。下の横画は最後に書こう。
