readings:
  - { text: シュウ, stage: elementary }
  - { text: ソウ, stage: juniorHigh }
radical: { form: 宀, name: うかんむり, strokeCount: 3, number: 40 }
meaning: 神や仏の教え。おおもとになるもの。
usages:
  - 宗[しゅう]教[きょう]
  - 宗[しゅう]派[は]
  - 改[かい]宗[しゅう]
origin: 屋根の下に、神をまつる台の「示」を置いた形。祖先をまつる建物のことから、おおもとや、神や仏の教えを表す。
components:
  - { strokeRanges: [[1, 3]], role: meaning, label: 屋根 }
  - { strokeRanges: [[4, 8]], role: meaning, label: まつる台 }
writingHint: 「示」は横画を二本書いてから、真ん中、左、右の順に進もう。
