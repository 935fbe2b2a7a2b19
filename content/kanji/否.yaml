readings:
  - { text: ヒ, stage: elementary }
  - { text: いな, stage: highSchool }
radical: { form: 口, name: くち, strokeCount: 3, number: 30 }
meaning: そうではないと打ち消す。
usages:
  - 否[ひ]定[てい]
  - 賛[さん]否[ぴ]
  - 安[あん]否[ぴ]
  - 否[ひ]決[けつ]
promptPhrase: うわさを否[ひ]定[てい]する
origin: 打ち消しの「不」と「口」で、「ちがう」と口に出して言うことを表す。「不（フ→ヒ）」は音も表すという説がある。
components:
  - { strokeRanges: [[1, 4]], role: meaning, label: 打ち消し }
  - { strokeRanges: [[5, 7]], role: meaning, label: 口 }
writingHint: 「不」は、左はらい（2画目）のあとに、たて画を書くよ。
