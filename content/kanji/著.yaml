readings:
  - { text: チョ, stage: elementary }
  - { text: あらわ.す, stage: juniorHigh }
  - { text: いちじる.しい, stage: juniorHigh }
radical: { form: 艹, name: くさかんむり, strokeCount: 3, number: 140 }
