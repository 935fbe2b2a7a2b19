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
origin: 両手でものをささげ持ち、神に差し出す様子からできた字。神に音楽をささげることから、楽器を鳴らす意味になったといわれる。
components:
  - { strokeRanges: [[1, 9]], role: picture, label: ささげ持つ }
writingHint: 下の部分は「夫」ではないので、8画目を上につき出さないでね。
