readings:
  - { text: ボウ, stage: juniorHigh }
  - { text: わす.れる, stage: elementary }
radical: { form: 心, name: こころ, strokeCount: 4, number: 61 }
meaning: 覚えていたことが、思い出せなくなる。
usages:
  - 忘[わす]れる
  - 忘[わす]れ物[もの]
  - 物[もの]忘[わす]れ
promptPhrase: 宿[しゅく]題[だい]を忘[わす]れる
origin: 「亡（ボウ）」は音と、「なくなる」という意味を表す。覚えていたことが「心」の中からなくなる、つまり、わすれること。
components:
  - { strokeRanges: [[1, 3]], role: sound, label: ボウ }
  - { strokeRanges: [[4, 7]], role: meaning, label: 心 }
writingHint: 「心」は左の点から始めて、5画目の最後を上にはねよう。
