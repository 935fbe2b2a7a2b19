readings:
  - { text: とど.ける, stage: elementary }
  - { text: とど.く, stage: elementary }
radical: { form: 尸, name: しかばね, strokeCount: 3, number: 44 }
