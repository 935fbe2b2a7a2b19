readings:
  - { text: ゼン, stage: elementary }
  - { text: よ.い, stage: elementary }
radical: { form: 口, name: くち, strokeCount: 3, number: 30 }
meaning: 行いや考えが正しい。よい。仲よくする。
usages:
  - 改[かい]善[ぜん]
  - 善[ぜん]悪[あく]
  - 親[しん]善[ぜん]
  - 善[よ]い
promptPhrase: 生[せい]活[かつ]を改[かい]善[ぜん]する
origin: 古くは「羊」と二つの「言」で「譱（ゼン）」と書いた。一説には、羊は神にささげるめでたい動物なので、めでたい言葉、つまり「よい」という意味になったという。
components:
  - { strokeRanges: [[1, 6]], role: meaning, label: 羊 }
  - { strokeRanges: [[7, 12]], role: meaning, label: 言葉 }
writingHint: 横画を三本書いてから、6画目のたて画を通すよ。
