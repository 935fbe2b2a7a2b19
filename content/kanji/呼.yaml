readings:
  - { text: コ, stage: elementary }
  - { text: よ.ぶ, stage: elementary }
radical: { form: 口, name: くちへん, strokeCount: 3, number: 30 }
meaning: 声をかけてよぶ。息をはく。
usages:
  - 呼[よ]ぶ
  - 呼[こ]吸[きゅう]
  - 点[てん]呼[こ]
  - 呼[よ]び名[な]
promptPhrase: 友[とも]だちを呼[よ]ぶ
origin: 「口」から息をはき出すことがもとの意味で、「乎（コ）」は音を示す。息といっしょに大きな声を出すので、人をよぶことにも使う。
components:
  - { strokeRanges: [[1, 3]], role: meaning, label: 口 }
  - { strokeRanges: [[4, 8]], role: sound, label: コ }
writingHint: 右側は「平」と似ているけれど、4画目は右から左へはらうよ。
