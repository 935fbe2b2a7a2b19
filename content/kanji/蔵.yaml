readings:
  - { text: ゾウ, stage: elementary }
  - { text: くら, stage: juniorHigh }
radical: { form: 艹, name: くさかんむり, strokeCount: 3, number: 140 }
