readings:
  - { text: キ, stage: elementary }
  - { text: あぶ.ない, stage: elementary }
  - { text: あや.うい, stage: juniorHigh }
  - { text: あや.ぶむ, stage: juniorHigh }
radical: { form: 㔾, name: ふしづくり, strokeCount: 2, number: 26 }
meaning: あぶない。悪いことが起こりそうで心配だ。
usages:
  - 危[き]険[けん]
  - 危[き]機[き]
  - 危[き]害[がい]
  - 危[あぶ]ない
origin: がけの上に人がいて、その下にも人がうずくまっている形。高いところから落ちそうで、あぶない様子を表す。
components:
  - { strokeRanges: [[1, 2]], role: picture, label: 人 }
  - { strokeRanges: [[3, 4]], role: picture, label: がけ }
  - { strokeRanges: [[5, 6]], role: picture, label: かがむ人 }
writingHint: 右下は二画で、「己（おのれ）」のような真ん中の横画はないよ。
