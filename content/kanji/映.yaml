readings:
  - { text: エイ, stage: elementary }
  - { text: うつ.る, stage: elementary }
  - { text: うつ.す, stage: elementary }
  - { text: は.える, stage: juniorHigh }
radical: { form: 日, name: ひへん, strokeCount: 4, number: 72 }
meaning: 光が当たって、ものの形や色がうつる。
usages:
  - 映[えい]画[が]
  - 上[じょう]映[えい]
  - 反[はん]映[えい]
  - 映[うつ]る
origin: 太陽を表す「日」と、音を表す「央（オウ→エイ）」を合わせた字。日の光を受けて、ものの形がくっきり見えることを表す。
components:
  - { strokeRanges: [[1, 4]], role: meaning, label: 太陽 }
  - { strokeRanges: [[5, 9]], role: sound, label: エイ }
writingHint: 8画目の左はらいは、上につき出すよ。
