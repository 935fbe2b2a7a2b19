readings:
  - { text: キ, stage: elementary }
radical: { form: 扌, name: てへん, strokeCount: 3, number: 64 }
meaning: 手をふって指図する。力を外にあらわす。
usages:
  - 指[し]揮[き]者[しゃ]
  - 発[はっ]揮[き]
  - 指[し]揮[き]棒[ぼう]
origin: てへんに、音を表す「軍（グン→キ）」を組み合わせた字。手を大きくふり回すことから、人に指図する意味にもなった。
components:
  - { strokeRanges: [[1, 3]], role: meaning, label: 手 }
  - { strokeRanges: [[4, 12]], role: sound, label: キ }
writingHint: 右上はわかんむりだから、点はつけないよ。長いたて画は最後に書こう。
