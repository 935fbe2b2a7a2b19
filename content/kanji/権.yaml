readings:
  - { text: ケン, stage: elementary }
  - { text: ゴン, stage: highSchool }
radical: { form: 木, name: きへん, strokeCount: 4, number: 75 }
meaning: 人をしたがわせる力。何かをしてよい資格。
usages:
  - 権[けん]利[り]
  - 人[じん]権[けん]
  - 権[けん]力[りょく]
  - 選[せん]挙[きょ]権[けん]
origin: もとの字は「權（ケン）」で、右の部分が音を表す。はじめは木の名前だったが、はかりのおもりを指すようになり、物事を左右する力の意味になった。
components:
  - { strokeRanges: [[1, 4]], role: meaning, label: 木 }
  - { strokeRanges: [[5, 15]], role: sound, label: ケン }
writingHint: 右側は「観」の左と同じ形で、右下には横画が四本ならぶよ。
