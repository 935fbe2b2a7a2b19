readings:
  - { text: ダン, stage: elementary }
radical: { form: 殳, name: るまた, strokeCount: 4, number: 79 }
meaning: 上り下りするだん。物事の区切り。やり方。
usages:
  - 階[かい]段[だん]
  - 手[しゅ]段[だん]
  - 段[だん]落[らく]
  - 値[ね]段[だん]
promptPhrase: 階[かい]段[だん]を上[のぼ]る
origin: 右側の「るまた」は、道具を手に持って打つ形。左側はがけと石で、がけをけずって足場をつけることを表すという説がある。金属を打ってきたえる様子だとする説もある。
components:
  - { strokeRanges: [[1, 5]], role: meaning, label: がけと石 }
  - { strokeRanges: [[6, 9]], role: meaning, label: 打つ }
writingHint: 左側は、たて画のあとに短い横画を二本書き、5画目は右上へ向けよう。
