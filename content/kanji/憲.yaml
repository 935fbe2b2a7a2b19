readings:
  - { text: ケン, stage: elementary }
radical: { form: 心, name: こころ, strokeCount: 4, number: 61 }
meaning: おおもとになる、大切な決まり。
usages:
  - 憲[けん]法[ぽう]
  - 国[こく]連[れん]憲[けん]章[しょう]
  - 立[りっ]憲[けん]政[せい]治[じ]
promptPhrase: 憲[けん]法[ぽう]記[き]念[ねん]日[び]
origin: 上から、かぶせる物、横向きの「目」、「心」を重ねた字だという説がある。目や心の勝手な動きをおさえる「決まり」のこと。
components:
  - { strokeRanges: [[1, 7]], role: meaning, label: かぶせる }
  - { strokeRanges: [[8, 12]], role: meaning, label: 目 }
  - { strokeRanges: [[13, 16]], role: meaning, label: 心 }
writingHint: 「心」の上は「四」と似ているけれど、10画目と11画目はまっすぐだよ。
