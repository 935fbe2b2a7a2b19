readings:
  - { text: ソン, stage: elementary }
  - { text: たっと.い, stage: elementary }
  - { text: とうと.い, stage: elementary }
  - { text: たっと.ぶ, stage: elementary }
  - { text: とうと.ぶ, stage: elementary }
radical: { form: 寸, name: すん, strokeCount: 3, number: 41 }
meaning: とても大切で、ねうちが高い。うやまう。
usages:
  - 尊[そん]敬[けい]
  - 尊[そん]重[ちょう]
  - 尊[とうと]い
  - 尊[たっと]ぶ
promptPhrase: 父[ちち]を尊[そん]敬[けい]する
origin: 上は酒を入れたつぼ、下の「寸（スン）」は手を表す。酒のつぼを手でささげて神にそなえることから、うやまう意味になった。
components:
  - { strokeRanges: [[1, 9]], role: meaning, label: 酒のつぼ }
  - { strokeRanges: [[10, 12]], role: meaning, label: 手 }
writingHint: 真ん中は「西」ではないので、中の短い横画（8画目）をわすれずに。
