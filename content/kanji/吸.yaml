readings:
  - { text: キュウ, stage: elementary }
  - { text: す.う, stage: elementary }
radical: { form: 口, name: くちへん, strokeCount: 3, number: 30 }
meaning: 息や水などを、中にすいこむ。
usages:
  - 呼[こ]吸[きゅう]
  - 吸[きゅう]収[しゅう]
  - 吸[きゅう]引[いん]
  - 吸[す]う
origin: 「口」が意味を、「及（キュウ）」が音を受け持つ。口から息をすいこむことを表す。
components:
  - { strokeRanges: [[1, 3]], role: meaning, label: 口 }
  - { strokeRanges: [[4, 6]], role: sound, label: キュウ }
writingHint: 右側は左はらいが先。5画目は、何度折れても、はなさずに続けて書くよ。
