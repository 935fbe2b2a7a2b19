readings:
  - { text: ヤク, stage: elementary }
  - { text: わけ, stage: elementary }
radical: { form: 言, name: ごんべん, strokeCount: 7, number: 149 }
meaning: ある言葉を別の言葉に直す。理由や意味。
usages:
  - 通[つう]訳[やく]
  - 訳[やく]す
  - 言[い]い訳[わけ]
  - 英[えい]訳[やく]
promptPhrase: 通[つう]訳[やく]の仕[し]事[ごと]
origin: もとの字は「譯（ヤク）」で、「言」と、音を表す部分からなり、よその国の言葉を言いかえて伝えること。右側の「尺（シャク）」は略した形で、長さとは関係がない。
components:
  - { strokeRanges: [[1, 7]], role: meaning, label: 言葉 }
  - { strokeRanges: [[8, 11]], role: sound, label: ヤク }
writingHint: 右側は、折れのある8画目から始めて、左はらいは10画目に書くよ。
