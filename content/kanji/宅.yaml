readings:
  - { text: タク, stage: elementary }
radical: { form: 宀, name: うかんむり, strokeCount: 3, number: 40 }
meaning: 人が住んでいる家。すまい。
usages:
  - 住[じゅう]宅[たく]
  - 自[じ]宅[たく]
  - 帰[き]宅[たく]
  - 宅[たく]配[はい]便[びん]
promptPhrase: 住[じゅう]宅[たく]を建[た]てる
origin: うかんむりは家の屋根で、その下の部分が「タク」の音を表す。人が身を寄せて、落ち着いてくらす家のことをいう。
components:
  - { strokeRanges: [[1, 3]], role: meaning, label: 家 }
  - { strokeRanges: [[4, 6]], role: sound, label: タク }
writingHint: 屋根の下は「毛」とちがって、横画が一本だけだよ。
