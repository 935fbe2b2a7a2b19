readings:
  - { text: ショ, stage: elementary }
radical: { form: 言, name: ごんべん, strokeCount: 7, number: 149 }
meaning: いろいろな。たくさんの。
usages:
  - 諸[しょ]国[こく]
  - 諸[しょ]島[とう]
  - 諸[しょ]君[くん]
  - 諸[しょ]問[もん]題[だい]
origin: 「者（シャ→ショ）」が音を示すのは、「暑」と同じ。一説には、ごんべんをつけて言葉が多いことを表し、それが「いろいろな」の意味に広がったという。
components:
  - { strokeRanges: [[1, 7]], role: meaning, label: 言葉 }
  - { strokeRanges: [[8, 15]], role: sound, label: ショ }
writingHint: 右側は「土」を書いてから、11画目の長い左はらいを書くよ。
