readings:
  - { text: ツウ, stage: elementary }
  - { text: いた.い, stage: elementary }
  - { text: いた.む, stage: elementary }
  - { text: いた.める, stage: elementary }
radical: { form: 疒, name: やまいだれ, strokeCount: 5, number: 104 }
meaning: 体や心がいたむ。ひどく。非常に。
usages:
  - 痛[いた]い
  - 頭[ず]痛[つう]
  - 苦[く]痛[つう]
  - 痛[いた]める
promptPhrase: 虫[むし]歯[ば]が痛[いた]い
origin: やまいだれは、病気の人がねどこに横たわる形で、この字では体のいたみを表す。中の「甬（ヨウ→ツウ）」は音を示していて、「交通」の「通」にも見つかる。
components:
  - { strokeRanges: [[1, 5]], role: meaning, label: 病気 }
  - { strokeRanges: [[6, 12]], role: sound, label: ツウ }
writingHint: やまいだれの左につく4画目と5画目を、わすれずに書こう。
