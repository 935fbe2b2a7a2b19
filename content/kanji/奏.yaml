readings:
  - { text: ソウ, stage: elementary }
  - { text: かな.でる, stage: highSchool }
radical: { form: 大, name: だい, strokeCount: 3, number: 37 }
meaning: 楽器を鳴らす。身分の高い人に申し上げる。
usages:
  - 演[えん]奏[そう]
  - 合[がっ]奏[そう]
  - 独[どく]奏[そう]
  - 前[ぜん]奏[そう]
promptPhrase: ピアノの演[えん]奏[そう]
origin: 神にそなえる木の枝を、両手でささげ持つ形だという説がある。神の前に差し出すことから、「申し上げる」「音楽を聞かせる」という意味が生まれた。
components:
  - { strokeRanges: [[1, 9]], role: picture, label: 枝と両手 }
writingHint: 上の横画は三本、下の横画は二本で、8画目は6画目の下から書くよ。
