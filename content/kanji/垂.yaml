readings:
  - { text: スイ, stage: elementary }
  - { text: た.れる, stage: elementary }
  - { text: た.らす, stage: elementary }
radical: { form: 土, name: つち, strokeCount: 3, number: 32 }
meaning: 上から下へ、たれ下がる。
usages:
  - 垂[すい]直[ちょく]
  - 垂[すい]線[せん]
  - 垂[た]れる
  - 雨[あま]垂[だ]れ
origin: 草木の花や葉がたれ下がった形に、「土」を加えた字だという説がある。地面に向かってたれることを表す。
components:
  - { strokeRanges: [[1, 5]], role: picture, label: たれた葉 }
  - { strokeRanges: [[6, 8]], role: meaning, label: 土 }
writingHint: 「ノ」の下の横画は全部で四本あるので、数えて確かめよう。
