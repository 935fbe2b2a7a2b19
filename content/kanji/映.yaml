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
origin: 「日」の光を受けて、ものの形がくっきり見えること。右の「央（オウ→エイ）」は音を示していて、「英語」の「英」にも入っている。
components:
  - { strokeRanges: [[1, 4]], role: meaning, label: 太陽 }
  - { strokeRanges: [[5, 9]], role: sound, label: エイ }
writingHint: 8画目の左はらいは、上につき出すよ。
