readings:
  - { text: キン, stage: elementary }
  - { text: ゴン, stage: highSchool }
  - { text: つと.める, stage: elementary }
  - { text: つと.まる, stage: elementary }
radical: { form: 力, name: ちから, strokeCount: 2, number: 19 }
meaning: 力をつくして働く。会社などにつとめる。
usages:
  - 通[つう]勤[きん]
  - 勤[きん]務[む]
  - 勤[きん]勉[べん]
  - 勤[つと]める
origin: 左の部分はキンという音を表す。「力」と合わせて、力を出しきって仕事にはげむことを表す。
components:
  - { strokeRanges: [[1, 10]], role: sound, label: キン }
  - { strokeRanges: [[11, 12]], role: meaning, label: 力 }
writingHint: 左側の「口」の下は、横画が三本。二本にならないように数えよう。
