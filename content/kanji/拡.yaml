readings:
  - { text: カク, stage: elementary }
radical: { form: 扌, name: てへん, strokeCount: 3, number: 64 }
meaning: はんいを広げて、大きくする。
usages:
  - 拡[かく]大[だい]
  - 拡[かく]張[ちょう]
  - 拡[かく]散[さん]
  - 拡[かく]声[せい]器[き]
origin: もとの字は「擴（カク）」。「広（コウ→カク）」が音と「ひろい」意味を受け持ち、てへんがついて、手でおし広げることを表す。
components:
  - { strokeRanges: [[1, 3]], role: meaning, label: 手 }
  - { strokeRanges: [[4, 8]], role: sound, label: カク }
writingHint: てへんの3画目は、左下から右上へ向かって書こう。
