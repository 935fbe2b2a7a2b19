readings:
  - { text: ラン, stage: elementary }
  - { text: みだ.れる, stage: elementary }
  - { text: みだ.す, stage: elementary }
radical: { form: 乚, name: おつ, strokeCount: 1, number: 5 }
meaning: まとまりがなくなる。みだす。争い。
usages:
  - 混[こん]乱[らん]
  - 乱[らん]暴[ぼう]
  - 乱[みだ]れる
  - 乱[みだ]す
promptPhrase: 頭[あたま]が混[こん]乱[らん]する
origin: もとの字は「亂（ラン）」。左側は、もつれた糸を上下から手でほどく形で、「みだれる」ことを表す。右側には、糸のはしだという説と、糸をほどくへらだという説がある。
components:
  - { strokeRanges: [[1, 6]], role: meaning, label: もつれた糸 }
  - { strokeRanges: [[7, 7]], role: meaning, label: 糸のはし }
writingHint: 7画目は、まっすぐ下ろしてから右へ曲げ、上にはねよう。
