readings:
  - { text: ケイ, stage: elementary }
  - { text: うやま.う, stage: elementary }
radical: { form: 攵, name: のぶん, strokeCount: 4, number: 66 }
meaning: 相手をりっぱだと思い、大切にする。
usages:
  - 尊[そん]敬[けい]
  - 敬[けい]語[ご]
  - 敬[けい]老[ろう]の日[ひ]
  - 敬[うやま]う
promptPhrase: 先[せん]生[せい]を尊[そん]敬[けい]する
origin: 左はひざまずいてかしこまる人、右はぼうを持つ手の形だという説がある。身を引きしめて、相手をうやまうことを表す。
components:
  - { strokeRanges: [[1, 8]], role: meaning, label: かしこまる }
  - { strokeRanges: [[9, 12]], role: meaning, label: ぼうと手 }
writingHint: 右側は「教」の右と同じ四画で、10画目と11画目は分けて書くよ。
