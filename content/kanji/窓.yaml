readings:
  - { text: ソウ, stage: elementary }
  - { text: まど, stage: elementary }
radical: { form: 穴, name: あなかんむり, strokeCount: 5, number: 116 }
