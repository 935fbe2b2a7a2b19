readings:
  - { text: ジョウ, stage: elementary }
  - { text: む.す, stage: juniorHigh }
  - { text: む.れる, stage: juniorHigh }
  - { text: む.らす, stage: juniorHigh }
radical: { form: 艹, name: くさかんむり, strokeCount: 3, number: 140 }
