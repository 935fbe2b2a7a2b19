readings:
  - { text: カン, stage: elementary }
  - { text: ま.く, stage: elementary }
  - { text: まき, stage: elementary }
radical: { form: 己, name: おのれ, strokeCount: 3, number: 49 }
