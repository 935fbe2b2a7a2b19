readings:
  - { text: バン, stage: elementary }
radical: { form: 日, name: ひへん, strokeCount: 4, number: 72 }
meaning: 日がくれるころ。夜。時期がおそい。
usages:
  - 今[こん]晩[ばん]
  - 毎[まい]晩[ばん]
  - 晩[ばん]ご飯[はん]
  - 晩[ばん]年[ねん]
promptPhrase: 今[こん]晩[ばん]のおかず
origin: 「日」がしずむころを指す字で、「免（メン→バン）」が音を受け持つ。一日の終わりなので、「おそい」の意味にも使う。
components:
  - { strokeRanges: [[1, 4]], role: meaning, label: 太陽 }
  - { strokeRanges: [[5, 12]], role: sound, label: バン }
writingHint: 右側の真ん中は、9画目のたて画を入れて下をとじてから、左はらいに進もう。
