readings:
  - { text: ジョ, stage: elementary }
  - { text: ジ, stage: juniorHigh }
  - { text: のぞ.く, stage: elementary }
radical: { form: ⻖, name: こざとへん, strokeCount: 3, number: 170 }
meaning: いらないものを取りのぞく。わり算をする。
usages:
  - 除[じょ]雪[せつ]
  - 解[かい]除[じょ]
  - 除[じょ]草[そう]
  - 除[のぞ]く
promptPhrase: 道[どう]路[ろ]を除[じょ]雪[せつ]する
origin: こざとへんは積み上げた土、「余（ヨ→ジョ）」は音を表す。もとは建物のかいだんのことで、そこをはき清めることから「のぞく」意味になったという説がある。
components:
  - { strokeRanges: [[1, 3]], role: meaning, label: 積んだ土 }
  - { strokeRanges: [[4, 10]], role: sound, label: ジョ }
writingHint: こざとへんは三画で、1画目のあとに一度はなしてから2画目を書くよ。
