readings:
  - { text: ジン, stage: elementary }
  - { text: ニ, stage: juniorHigh }
radical: { form: 亻, name: にんべん, strokeCount: 2, number: 9 }
meaning: 人を思いやり、いつくしむ心。
usages:
  - 仁[じん]義[ぎ]
  - 仁[じん]愛[あい]
  - 仁[に]王[おう]
promptPhrase: 仁[じん]義[ぎ]を重[おも]んじる
origin: にんべんと「二」を合わせた字。人が二人いるときに生まれる、相手を思いやる心を表すという説がある。
components:
  - { strokeRanges: [[1, 2]], role: meaning, label: 人 }
  - { strokeRanges: [[3, 4]], role: meaning, label: 二人 }
writingHint: にんべんの右は漢字の「二」で、どちらの横画も左から右へ書くよ。
