readings:
  - { text: ノウ, stage: elementary }
  - { text: ナッ, stage: juniorHigh }
  - { text: ナ, stage: highSchool }
  - { text: ナン, stage: highSchool }
  - { text: トウ, stage: juniorHigh }
  - { text: おさ.める, stage: elementary }
  - { text: おさ.まる, stage: elementary }
radical: { form: 糸, name: いとへん, strokeCount: 6, number: 120 }
meaning: 中にしまう。お金や品物をわたす。終わりにする。
usages:
  - 収[しゅう]納[のう]
  - 納[のう]税[ぜい]
  - 納[のう]品[ひん]
  - 納[おさ]める
promptPhrase: 服[ふく]を収[しゅう]納[のう]する
origin: 「内（ナイ→ノウ）」は音と、「中に入れる」という意味を受け持つ。いとへんがつくのは、織物を税としておさめたからだという説や、糸が水をすいこむことを表したからだという説がある。
components:
  - { strokeRanges: [[1, 6]], role: meaning, label: 糸や織物 }
  - { strokeRanges: [[7, 10]], role: sound, label: ノウ }
writingHint: 9画目の左はらいは、8画目より上から書き始めるよ。
