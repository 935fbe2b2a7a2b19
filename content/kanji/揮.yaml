readings:
  - { text: キ, stage: elementary }
radical: { form: 扌, name: てへん, strokeCount: 3, number: 64 }
meaning: 手をふって指図する。力を外にあらわす。
usages:
  - 指[し]揮[き]者[しゃ]
  - 発[はっ]揮[き]
  - 指[し]揮[き]棒[ぼう]
origin: もとの意味は、手を大きくふり回すこと。てへんがその手で、「軍（グン→キ）」は音を示す。そこから、手をふって人に指図するときにも使うようになった。
components:
  - { strokeRanges: [[1, 3]], role: meaning, label: 手 }
  - { strokeRanges: [[4, 12]], role: sound, label: キ }
writingHint: 右上は点のないわかんむりで、「車」の長いたて画は最後に書くよ。
