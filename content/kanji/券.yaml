readings:
  - { text: ケン, stage: elementary }
radical: { form: 刀, name: かたな, strokeCount: 2, number: 18 }
meaning: きっぷ。約束のしるしになる紙やふだ。
usages:
  - 入[にゅう]場[じょう]券[けん]
  - 乗[じょう]車[しゃ]券[けん]
  - 商[しょう]品[ひん]券[けん]
  - 券[けん]売[ばい]機[き]
promptPhrase: 駅[えき]で入[にゅう]場[じょう]券[けん]を買[か]う
origin: 上の部分はケンという音を表す。昔、木のふだに「刀」でしるしをつけて二つに分け、約束のしょうこにしたことからできた字。
components:
  - { strokeRanges: [[1, 6]], role: sound, label: ケン }
  - { strokeRanges: [[7, 8]], role: meaning, label: 刀 }
writingHint: 下は「刀」で、8画目を上につき出すと「力」になるよ。
