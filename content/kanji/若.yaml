readings:
  - { text: ジャク, stage: juniorHigh }
  - { text: ニャク, stage: highSchool }
  - { text: わか.い, stage: elementary }
  - { text: も.しくは, stage: highSchool }
radical: { form: 艹, name: くさかんむり, strokeCount: 3, number: 140 }
