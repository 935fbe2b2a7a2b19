readings:
  - { text: ヨク, stage: elementary }
  - { text: ほっ.する, stage: highSchool }
  - { text: ほ.しい, stage: juniorHigh }
radical: { form: 欠, name: あくび, strokeCount: 4, number: 76 }
meaning: ほしいと思う。何かをしたいと願う気持ち。
usages:
  - 食[しょく]欲[よく]
  - 意[い]欲[よく]
  - 欲[よく]張[ば]り
  - 欲[ほ]しい
promptPhrase: 食[しょく]欲[よく]の秋[あき]
origin: 「欠」は人が口を大きく開けた形で、「谷（コク→ヨク）」は音を表す。口を開けて食べ物をほしがる様子から、ほしいと思う心を表す。
components:
  - { strokeRanges: [[1, 7]], role: sound, label: ヨク }
  - { strokeRanges: [[8, 11]], role: meaning, label: 開けた口 }
writingHint: 右側は「欠」で、「教」の右側と書きまちがえやすいよ。
