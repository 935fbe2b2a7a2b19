readings:
  - { text: コ, stage: elementary }
  - { text: よ.ぶ, stage: elementary }
radical: { form: 口, name: くちへん, strokeCount: 3, number: 30 }
meaning: 声をかけてよぶ。息をはく。
usages:
  - 呼[こ]吸[きゅう]
  - 点[てん]呼[こ]
  - 呼[よ]ぶ
  - 呼[よ]び名[な]
origin: 「口」に、音を表す「乎（コ）」をつけた字。口から息をはき出すことや、大きな声を出して人をよぶことを表す。
components:
  - { strokeRanges: [[1, 3]], role: meaning, label: 口 }
  - { strokeRanges: [[4, 8]], role: sound, label: コ }
writingHint: 右側は「平」ではないよ。4画目は右から左へはらい、最後ははねよう。
