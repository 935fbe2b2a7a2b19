readings:
  - { text: セイ, stage: juniorHigh }
  - { text: ジョウ, stage: highSchool }
  - { text: も.る, stage: elementary }
  - { text: さか.る, stage: juniorHigh }
  - { text: さか.ん, stage: juniorHigh }
radical: { form: 皿, name: さら, strokeCount: 5, number: 108 }
meaning: 高く積み上げる。勢いがさかんである。
usages:
  - 盛[も]る
  - 大[おお]盛[も]り
  - 目[め]盛[も]り
  - 盛[も]り上[あ]がる
promptPhrase: ご飯[はん]を盛[も]る
origin: うつわの「皿」の上に、音を表す「成（セイ）」をのせた字。神にそなえる食べ物をうつわに高くもることから、「さかん」の意味も生まれた。
components:
  - { strokeRanges: [[1, 6]], role: sound, label: セイ }
  - { strokeRanges: [[7, 11]], role: meaning, label: うつわ }
writingHint: 上の「成」は、左はらいが1画目で、横画は2画目だよ。
