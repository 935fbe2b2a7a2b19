readings:
  - { text: チュウ, stage: elementary }
radical: { form: 心, name: こころ, strokeCount: 4, number: 61 }
meaning: まごころ。心をこめて人につくす。
usages:
  - 忠[ちゅう]告[こく]
  - 忠[ちゅう]実[じつ]
  - 忠[ちゅう]誠[せい]
  - 忠[ちゅう]犬[けん]
promptPhrase: 友[ゆう]人[じん]に忠[ちゅう]告[こく]する
origin: 「心」の上の「中（チュウ）」は音を表し、「かたよらない」という意味もそえる。うそやごまかしのない、まっすぐな心のこと。
components:
  - { strokeRanges: [[1, 4]], role: sound, label: チュウ }
  - { strokeRanges: [[5, 8]], role: meaning, label: 心 }
writingHint: 「中」は平たく書き、4画目のたて画を下へのばしすぎないようにしよう。
