readings:
  - { text: セン, stage: juniorHigh }
  - { text: そ.める, stage: elementary }
  - { text: そ.まる, stage: elementary }
  - { text: し.みる, stage: highSchool }
  - { text: し.み, stage: highSchool }
radical: { form: 木, name: き, strokeCount: 4, number: 75 }
meaning: 布などに色をつける。色や病気がうつる。
usages:
  - 染[そ]める
  - 染[そ]まる
  - 染[そ]め物[もの]
  - 感[かん]染[せん]
promptPhrase: 布[ぬの]を染[そ]める
origin: 水を表すさんずいと、「九」と「木」からなる。草や木からとった色のしるに、布を何度もひたすことを表し、「九」は回数の多さを示すという説がある。
components:
  - { strokeRanges: [[1, 3]], role: meaning, label: 色のしる }
  - { strokeRanges: [[4, 5]], role: meaning, label: 何度も }
  - { strokeRanges: [[6, 9]], role: meaning, label: 草や木 }
writingHint: 「九」は4画目の左はらいから書き、点をつけて「丸」にしないでね。
