readings:
  - { text: コ, stage: elementary }
  - { text: キ, stage: juniorHigh }
  - { text: おのれ, stage: juniorHigh }
radical: { form: 己, name: おのれ, strokeCount: 3, number: 49 }
meaning: 自分自身。おのれ。
usages:
  - 自[じ]己[こ]
  - 利[り]己[こ]的[てき]
  - 自[じ]己[こ]流[りゅう]
  - 己[おのれ]
promptPhrase: 自[じ]己[こ]しょうかい
origin: 曲がりくねった糸のはしの形だという説がある。のちに音を借りて、「自分」の意味に使うようになった。
components:
  - { strokeRanges: [[1, 3]], role: picture, label: 糸のはし }
writingHint: 三画に分けて書き、3画目は2画目の左はしから始めよう。
