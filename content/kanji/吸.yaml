readings:
  - { text: キュウ, stage: elementary }
  - { text: す.う, stage: elementary }
radical: { form: 口, name: くちへん, strokeCount: 3, number: 30 }
meaning: 息や水などを、中にすいこむ。
usages:
  - 吸[す]う
  - 呼[こ]吸[きゅう]
  - 吸[きゅう]収[しゅう]
  - 吸[きゅう]引[いん]
promptPhrase: 息[いき]を吸[す]う
origin: 息は口からすうので、くちへんがつく。「及（キュウ）」は音を示す部分で、「学級」の「級」にも使われている。
components:
  - { strokeRanges: [[1, 3]], role: meaning, label: 口 }
  - { strokeRanges: [[4, 6]], role: sound, label: キュウ }
writingHint: 右側は左はらいが先で、何度も折れる5画目はひと続きに書こう。
