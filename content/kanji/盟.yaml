readings:
  - { text: メイ, stage: elementary }
radical: { form: 皿, name: さら, strokeCount: 5, number: 108 }
meaning: 仲間どうしで、かたい約束を結ぶ。
usages:
  - 同[どう]盟[めい]
  - 加[か]盟[めい]
  - 連[れん]盟[めい]
promptPhrase: 同[どう]盟[めい]を結[むす]ぶ
origin: 「明（メイ）」が音を、「皿」がうつわを表す。昔の中国で、うつわに入れた動物の血をすすり合って、ちかいを立てたことからできた字。
components:
  - { strokeRanges: [[1, 8]], role: sound, label: メイ }
  - { strokeRanges: [[9, 13]], role: meaning, label: うつわ }
writingHint: 下は「血」ではなく「皿」で、最後の横画を長くして全体を支えよう。
