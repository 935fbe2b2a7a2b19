readings:
  - { text: ゲン, stage: elementary }
  - { text: ゴン, stage: highSchool }
  - { text: おごそ.か, stage: juniorHigh }
  - { text: きび.しい, stage: elementary }
radical: { form: ⺍, name: つかんむり, strokeCount: 3, number: 42 }
