readings:
  - { text: シ, stage: elementary }
radical: { form: 言, name: ごんべん, strokeCount: 7, number: 149 }
meaning: 言葉。歌の文句。
usages:
  - 歌[か]詞[し]
  - 作[さく]詞[し]
  - 名[めい]詞[し]
  - 動[どう]詞[し]
promptPhrase: 校[こう]歌[か]の歌[か]詞[し]
origin: 文や歌を組み立てている一つ一つの言葉のことなので、ごんべんがつく。「司（シ）」は音を示し、「飼育」の「飼」でも同じ働きをしている。
components:
  - { strokeRanges: [[1, 7]], role: meaning, label: 言葉 }
  - { strokeRanges: [[8, 12]], role: sound, label: シ }
writingHint: 右側の「司」には、「同」のような左のたて画がないよ。
