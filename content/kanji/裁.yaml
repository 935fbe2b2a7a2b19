readings:
  - { text: サイ, stage: elementary }
  - { text: た.つ, stage: juniorHigh }
  - { text: さば.く, stage: elementary }
radical: { form: 衣, name: ころも, strokeCount: 6, number: 145 }
meaning: よいか悪いかを決める。布を切る。
usages:
  - 裁[さい]判[ばん]
  - 裁[さい]判[ばん]官[かん]
  - 裁[さい]断[だん]
  - 裁[さば]く
origin: 「衣」を囲む部分は、サイという音と、切る意味を持つ。服を作るために布を切ることから、よい悪いをきっぱり決める意味にもなった。
components:
  - { strokeRanges: [[4, 9]], role: meaning, label: 布・服 }
  - { strokeRanges: [[1, 3], [10, 12]], role: sound, label: サイ }
writingHint: 「衣」を書き終えてから10画目の長いそりに進み、点は最後に打とう。
