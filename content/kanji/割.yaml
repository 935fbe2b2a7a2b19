readings:
  - { text: カツ, stage: juniorHigh }
  - { text: わ.る, stage: elementary }
  - { text: わり, stage: elementary }
  - { text: わ.れる, stage: elementary }
  - { text: さ.く, stage: juniorHigh }
radical: { form: 刂, name: りっとう, strokeCount: 2, number: 18 }
