readings:
  - { text: ゼツ, stage: juniorHigh }
  - { text: した, stage: elementary }
radical: { form: 舌, name: した, strokeCount: 6, number: 135 }
