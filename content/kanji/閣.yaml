readings:
  - { text: カク, stage: elementary }
radical: { form: 門, name: もんがまえ, strokeCount: 8, number: 169 }
meaning: 高くてりっぱな建物。国の政治を行うところ。
usages:
  - 内[ない]閣[かく]
  - 天[てん]守[しゅ]閣[かく]
  - 金[きん]閣[かく]
promptPhrase: 内[ない]閣[かく]総[そう]理[り]大[だい]臣[じん]
origin: 「門」の中の「各（カク）」が音を表す。もとは門のとびらを止めるくいのことで、のちに、高くてりっぱな建物を指すようになった。
components:
  - { strokeRanges: [[1, 8]], role: meaning, label: 門 }
  - { strokeRanges: [[9, 14]], role: sound, label: カク }
writingHint: 「門」の中は「各」で、11画目を落とすと「名」になってしまうよ。
