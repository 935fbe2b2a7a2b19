readings:
  - { text: コウ, stage: elementary }
radical: { form: 口, name: くち, strokeCount: 3, number: 30 }
meaning: 王や天皇（てんのう）の妻。きさき。
usages:
  - 皇[こう]后[ごう]
  - 皇[こう]太[たい]后[ごう]
origin: 人の形と「口」を合わせた字で、もとは命令を出す君主を指したという説がある。のちに、君主の妻を表すようになった。
components:
  - { strokeRanges: [[1, 3]], role: meaning, label: 人 }
  - { strokeRanges: [[4, 6]], role: meaning, label: 口 }
writingHint: 1画目と2画目はどちらも左はらいで、横画は3画目だよ。
