readings:
  - { text: ジン, stage: elementary }
  - { text: ニ, stage: juniorHigh }
radical: { form: 亻, name: にんべん, strokeCount: 2, number: 9 }
meaning: 人を思いやり、いつくしむ心。
usages:
  - 仁[じん]義[ぎ]
  - 仁[じん]愛[あい]
  - 仁[に]王[おう]
origin: にんべんと「二」を合わせた字。人が二人いるときに生まれる、相手を思いやる心を表すという説がある。
components:
  - { strokeRanges: [[1, 2]], role: meaning, label: 人 }
  - { strokeRanges: [[3, 4]], role: meaning, label: 二人 }
writingHint: 右側は漢字の「二」。下の4画目を、上の3画目より長く書こう。
