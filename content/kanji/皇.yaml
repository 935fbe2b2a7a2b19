readings:
  - { text: コウ, stage: elementary }
  - { text: オウ, stage: elementary }
radical: { form: 白, name: しろ, strokeCount: 5, number: 106 }
meaning: 国を治める王。みかど。
usages:
  - 皇[こう]居[きょ]
  - 皇[こう]后[ごう]
  - 天[てん]皇[のう]
  - 法[ほう]皇[おう]
origin: 「王」の上に、光りかがやくかんむりをのせた形だという説がある。王の中でも、特にりっぱな王を表す。
components:
  - { strokeRanges: [[1, 5]], role: picture, label: かんむり }
  - { strokeRanges: [[6, 9]], role: meaning, label: 王 }
writingHint: 上は「白」で、下の「王」は、横、たて、横、横の順だよ。
