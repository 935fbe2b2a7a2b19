readings:
  - { text: ラン, stage: elementary }
radical: { form: 見, name: みる, strokeCount: 7, number: 147 }
meaning: 全体を広く見わたす。よく見る。
usages:
  - 展[てん]覧[らん]会[かい]
  - 観[かん]覧[らん]車[しゃ]
  - 一[いち]覧[らん]
  - 回[かい]覧[らん]板[ばん]
origin: もとの字は「覽（ラン）」。上は、水鏡をのぞきこむ人をえがいた「監（カン→ラン）」で、音も受け持つ。「見」と合わせて、上から広く見わたすことをいう。
components:
  - { strokeRanges: [[1, 10]], role: sound, label: ラン }
  - { strokeRanges: [[11, 17]], role: meaning, label: 見る }
writingHint: 左上の「臣」は、横画ではなく、左のたて画から書き始めるよ。
