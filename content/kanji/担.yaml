readings:
  - { text: タン, stage: elementary }
  - { text: かつ.ぐ, stage: highSchool }
  - { text: にな.う, stage: highSchool }
radical: { form: 扌, name: てへん, strokeCount: 3, number: 64 }
meaning: かたにかつぐ。仕事や役目を引き受ける。
usages:
  - 担[たん]任[にん]
  - 担[たん]当[とう]
  - 分[ぶん]担[たん]
  - 負[ふ]担[たん]
promptPhrase: 担[たん]任[にん]の先[せん]生[せい]
origin: もとの字は「擔（タン）」。てへんは手を表し、音を表す右側は、のちに「旦（タン）」と書くようになった。荷物をかつぐことから、役目を受け持つ意味にも使う。
components:
  - { strokeRanges: [[1, 3]], role: meaning, label: 手 }
  - { strokeRanges: [[4, 8]], role: sound, label: タン }
writingHint: 最後の横画は、「日」から少しはなして長めに書こう。
