readings:
  - { text: ギ, stage: elementary }
  - { text: うたが.う, stage: elementary }
radical: { form: 疋, name: ひき, strokeCount: 5, number: 103 }
meaning: 本当かどうか、あやしいと思う。うたがう。
usages:
  - 疑[ぎ]問[もん]
  - 質[しつ]疑[ぎ]
  - 半[はん]信[しん]半[はん]疑[ぎ]
  - 疑[うたが]う
origin: つえをついた人が立ち止まり、どちらへ行こうかとふり返っている形だという説がある。迷って決められないことから、「うたがう」意味を表す。
components:
  - { strokeRanges: [[1, 14]], role: picture, label: 迷う人 }
writingHint: 「ヒ」「矢」「マ」の順に書いてから、右下へ進もう。
