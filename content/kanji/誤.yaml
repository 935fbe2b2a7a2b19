readings:
  - { text: ゴ, stage: elementary }
  - { text: あやま.る, stage: elementary }
radical: { form: 言, name: ごんべん, strokeCount: 7, number: 149 }
meaning: まちがえる。まちがい。
usages:
  - 誤[ご]解[かい]
  - 誤[ご]字[じ]
  - 誤[ご]差[さ]
  - 誤[あやま]る
origin: ごんべんは言葉、「呉（ゴ）」は音を表す。言葉が事実と食いちがうことから、「まちがえる」意味になった。
components:
  - { strokeRanges: [[1, 7]], role: meaning, label: 言葉 }
  - { strokeRanges: [[8, 14]], role: sound, label: ゴ }
writingHint: 11画目は、たて、横、たてと二回折って、ひと続きに書こう。
