readings:
  - { text: ミツ, stage: elementary }
radical: { form: 宀, name: うかんむり, strokeCount: 3, number: 40 }
meaning: すき間がない。細かい。人に知られない。
usages:
  - 密[みっ]集[しゅう]
  - 秘[ひ]密[みつ]
  - 密[みつ]度[ど]
  - 精[せい]密[みつ]
promptPhrase: 家[いえ]が密[みっ]集[しゅう]する
origin: うかんむりと「必」を合わせた部分が、「ミツ」の音を示す。「山」がつくのは、木がしげった山おくを指したからだという説がある。そこから「すき間がない」「ひそか」の意味に広がった。
components:
  - { strokeRanges: [[1, 8]], role: sound, label: ミツ }
  - { strokeRanges: [[9, 11]], role: meaning, label: 山 }
writingHint: 真ん中の「必」は、「心」とは書き順がちがい、上の点から書くよ。
