readings:
  - { text: ロウ, stage: elementary }
  - { text: ほが.らか, stage: juniorHigh }
radical: { form: 月, name: つき, strokeCount: 4, number: 74 }
meaning: 明るく晴れやか。声がよく通る。
usages:
  - 朗[ろう]読[どく]
  - 朗[ろう]報[ほう]
  - 明[めい]朗[ろう]
promptPhrase: 詩[し]を朗[ろう]読[どく]する
origin: 「月」の光がすんで明るいことがもとの意味で、気持ちや声の明るさにも使う。左側は「良（リョウ→ロウ）」が変わった形で、音を示している。
components:
  - { strokeRanges: [[1, 6]], role: sound, label: ロウ }
  - { strokeRanges: [[7, 10]], role: meaning, label: 月の光 }
writingHint: 左側は「良」より一画少なく、6画目の点で終わるよ。
