readings:
  - { text: セン, stage: elementary }
radical: { form: 宀, name: うかんむり, strokeCount: 3, number: 40 }
meaning: 考えをはっきり述べて、広く知らせる。
usages:
  - 宣[せん]言[げん]
  - 宣[せん]伝[でん]
  - 宣[せん]告[こく]
  - 宣[せん]教[きょう]師[し]
promptPhrase: 開[かい]会[かい]を宣[せん]言[げん]する
origin: 建物を表すうかんむりと、「めぐる」という意味で音も表す「亘（セン）」からなる。もとは王の住む建物のことで、そこから命令を広く知らせる意味になったという説がある。
components:
  - { strokeRanges: [[1, 3]], role: meaning, label: 建物 }
  - { strokeRanges: [[4, 9]], role: sound, label: セン }
writingHint: 真ん中は「目」ではなく「日」で、その上と下に横画が一本ずつあるよ。
