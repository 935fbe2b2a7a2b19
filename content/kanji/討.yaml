readings:
  - { text: トウ, stage: elementary }
  - { text: う.つ, stage: juniorHigh }
radical: { form: 言, name: ごんべん, strokeCount: 7, number: 149 }
meaning: くわしく調べ、意見を出し合う。せめてうつ。
usages:
  - 検[けん]討[とう]
  - 討[とう]論[ろん]
  - 討[とう]議[ぎ]
promptPhrase: 案[あん]を検[けん]討[とう]する
origin: 言葉を表す「言」と、手や決まりを表す「寸（スン）」からなる。悪いところを言葉で問いただすことから、「調べる」「せめる」の意味になったという説がある。
components:
  - { strokeRanges: [[1, 7]], role: meaning, label: 言葉 }
  - { strokeRanges: [[8, 10]], role: meaning, label: 決まり }
writingHint: 最後の点（10画目）を落とすと、「計」のように見えてしまうよ。
