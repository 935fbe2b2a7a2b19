readings:
  - { text: ホウ, stage: elementary }
  - { text: たから, stage: elementary }
radical: { form: 宀, name: うかんむり, strokeCount: 3, number: 40 }
meaning: めったになく、ねうちのある大切なもの。
usages:
  - 宝[ほう]石[せき]
  - 国[こく]宝[ほう]
  - 宝[たから]物[もの]
  - 宝[たから]探[さが]し
promptPhrase: 宝[ほう]石[せき]の指[ゆび]輪[わ]
origin: もとの字は「寶（ホウ）」で、家の中に、玉や貝のお金、つぼを大切にしまった形。つぼの部分は音を表すという説もある。今の字には、屋根と「玉」だけが残った。
components:
  - { strokeRanges: [[1, 3]], role: meaning, label: 家 }
  - { strokeRanges: [[4, 8]], role: meaning, label: 玉 }
writingHint: 中は「王」ではなく「玉」だから、最後に点を打とう。
