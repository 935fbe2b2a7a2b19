readings:
  - { text: シ, stage: elementary }
radical: { form: 見, name: みる, strokeCount: 7, number: 147 }
meaning: 目を向けて、じっと見る。
usages:
  - 視[し]力[りょく]
  - 視[し]線[せん]
  - 視[し]野[や]
  - 無[む]視[し]
promptPhrase: 視[し]力[りょく]の検[けん]査[さ]
origin: 左は「示（シ）」が変わった形で、音を表す。意味を受け持つのは「見」のほうで、注意してじっと見ることを表す。
components:
  - { strokeRanges: [[1, 4]], role: sound, label: シ }
  - { strokeRanges: [[5, 11]], role: meaning, label: 見る }
writingHint: 左側は四画の「ネ」だから、点を一つ多く打たないようにしよう。
