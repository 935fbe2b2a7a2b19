readings:
  - { text: コウ, stage: elementary }
  - { text: お.りる, stage: elementary }
  - { text: お.ろす, stage: elementary }
  - { text: ふ.る, stage: elementary }
radical: { form: ⻖, name: こざとへん, strokeCount: 3, number: 170 }
meaning: 高いところからおりる。雨や雪がふる。
usages:
  - 降[こう]水[すい]量[りょう]
  - 以[い]降[こう]
  - 降[お]りる
  - 降[ふ]る
origin: こざとへんは、おかのこと。右は下を向いた二つの足の形で、コウという音も表す。高いところから歩いておりることを表す。
components:
  - { strokeRanges: [[1, 3]], role: meaning, label: おか }
  - { strokeRanges: [[4, 10]], role: sound, label: コウ }
writingHint: 右下は、横、短いたて（8画目）、横と書いて、最後に長いたて画を通そう。
