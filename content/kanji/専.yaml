readings:
  - { text: セン, stage: elementary }
  - { text: もっぱ.ら, stage: juniorHigh }
radical: { form: 寸, name: すん, strokeCount: 3, number: 41 }
meaning: 一つのことだけに打ちこむ。ひとりじめにする。
usages:
  - 専[せん]門[もん]
  - 専[せん]用[よう]
  - 専[せん]念[ねん]
  - 専[せん]属[ぞく]
promptPhrase: 専[せん]門[もん]の医[い]者[しゃ]
origin: もとの字は「專（セン）」で、糸をまく道具と、それを持つ手の形。一説には、糸を一つにまとめることから、一つのことに打ちこむ意味が生まれたという。
components:
  - { strokeRanges: [[1, 6]], role: meaning, label: 糸まき }
  - { strokeRanges: [[7, 9]], role: meaning, label: 手 }
writingHint: 「博」の右側とちがって、右上に点はつけないよ。
