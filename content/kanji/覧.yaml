readings:
  - { text: ラン, stage: elementary }
radical: { form: 見, name: みる, strokeCount: 7, number: 147 }
meaning: 全体を広く見わたす。よく見る。
usages:
  - 観[かん]覧[らん]車[しゃ]
  - 展[てん]覧[らん]会[かい]
  - 一[いち]覧[らん]
  - 回[かい]覧[らん]板[ばん]
origin: 上の部分は「監（カン→ラン）」を略したもので、水鏡をのぞきこむ人の形からでき、音を表す。「見」と合わせて、上から広く見わたすことをいう。
components:
  - { strokeRanges: [[1, 10]], role: sound, label: ラン }
  - { strokeRanges: [[11, 17]], role: meaning, label: 見る }
writingHint: 左上の「臣」は、横画ではなく、左のたて画から書き始めるよ。
