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
origin: 言葉を表すごんべんに、音を表す「司（シ）」をつけた字。文や歌を組み立てている、一つ一つの言葉を表す。
components:
  - { strokeRanges: [[1, 7]], role: meaning, label: 言葉 }
  - { strokeRanges: [[8, 12]], role: sound, label: シ }
writingHint: 右側は「同」ではなく「司」。左のたて画はなく、外側の8画目から書くよ。
