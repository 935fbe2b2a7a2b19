readings:
  - { text: ケイ, stage: elementary }
radical: { form: 糸, name: いと, strokeCount: 6, number: 120 }
meaning: ひと続きのつながり。つながりのある仲間。
usages:
  - 太[たい]陽[よう]系[けい]
  - 系[けい]統[とう]
  - 家[か]系[けい]
  - 生[せい]態[たい]系[けい]
origin: つないだ糸を、手でぶら下げた形だという説がある。糸が長く続くことから、「つながり」の意味を表す。
components:
  - { strokeRanges: [[1, 1]], role: picture, label: 手 }
  - { strokeRanges: [[2, 7]], role: picture, label: 糸 }
writingHint: 1画目の「ノ」を落とすと、「糸」になってしまうよ。
