readings:
  - { text: カク, stage: elementary }
  - { text: かわ, stage: juniorHigh }
radical: { form: 革, name: かくのかわ, strokeCount: 9, number: 177 }
meaning: 毛を取った動物のかわ。古いものを改める。
usages:
  - 改[かい]革[かく]
  - 革[かく]命[めい]
  - 革[かく]新[しん]
  - 革[かわ]製[せい]品[ひん]
origin: 動物の皮を、頭からしっぽまで広げた形。皮は手を加えるとすっかり変わることから、「あらためる」意味にも使う。
components:
  - { strokeRanges: [[1, 9]], role: picture, label: 広げた皮 }
writingHint: 上はくさかんむりとちがって、4画目の横画で下をとじるよ。
