readings:
  - { text: ヘイ, stage: juniorHigh }
  - { text: なみ, stage: elementary }
  - { text: なら.べる, stage: elementary }
  - { text: なら.ぶ, stage: elementary }
  - { text: なら.びに, stage: elementary }
radical: { form: 一, name: いち, strokeCount: 1, number: 1 }
