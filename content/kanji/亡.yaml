readings:
  - { text: ボウ, stage: elementary }
  - { text: モウ, stage: highSchool }
  - { text: な.い, stage: highSchool }
radical: { form: 亠, name: なべぶた, strokeCount: 2, number: 8 }
meaning: なくなる。ほろびる。死ぬ。にげる。
usages:
  - 死[し]亡[ぼう]
  - 亡[ぼう]命[めい]
  - 亡[な]くなる
promptPhrase: 死[し]亡[ぼう]事[じ]故[こ]をなくす
origin: 人が、ものかげにかくれる様子を表すという説がある。すがたが見えなくなることから、「なくなる」「にげる」の意味になった。
components:
  - { strokeRanges: [[1, 2]], role: meaning, label: 人 }
  - { strokeRanges: [[3, 3]], role: meaning, label: ものかげ }
writingHint: 3画目は、たてから右へ曲げて、一画で書くよ。
