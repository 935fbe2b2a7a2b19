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
origin: 「力」を出しきって、仕事にはげむことをいう字。左の部分は、キンという音を受け持っている。
components:
  - { strokeRanges: [[1, 10]], role: sound, label: キン }
  - { strokeRanges: [[11, 12]], role: meaning, label: 力 }
writingHint: 左側の「口」の下には横画が三本あるので、数えながら書こう。
