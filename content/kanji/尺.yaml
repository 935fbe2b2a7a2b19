readings:
  - { text: シャク, stage: elementary }
radical: { form: 尸, name: しかばね, strokeCount: 3, number: 44 }
meaning: 昔の長さの単位で、約30センチ。ものさし。
usages:
  - 縮[しゅく]尺[しゃく]
  - 巻[ま]き尺[じゃく]
  - 尺[しゃく]八[はち]
  - 尺[しゃく]度[ど]
origin: 親指とほかの指を広げて、物の長さをはかる手の形だという説がある。そこから、長さの単位やものさしを表す。
components:
  - { strokeRanges: [[1, 4]], role: picture, label: 広げた手 }
writingHint: 上の囲みを二画で書いてから、左はらい、右はらいの順に書くよ。
