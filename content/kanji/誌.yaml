readings:
  - { text: シ, stage: elementary }
radical: { form: 言, name: ごんべん, strokeCount: 7, number: 149 }
meaning: 書きしるす。書きしるしたものや、ざっし。
usages:
  - 雑[ざっ]誌[し]
  - 日[にっ]誌[し]
  - 週[しゅう]刊[かん]誌[し]
origin: 「志（シ）」は音を表し、心にとめるという意味もある。ごんべんと合わせて、わすれないように言葉で書きとめることを表す。
components:
  - { strokeRanges: [[1, 7]], role: meaning, label: 言葉 }
  - { strokeRanges: [[8, 14]], role: sound, label: シ }
writingHint: 右上の「士」は、横、たて（9画目）、横の順に書こう。
