readings:
  - { text: キョウ, stage: elementary }
  - { text: ゴウ, stage: juniorHigh }
radical: { form: ⻏, name: おおざと, strokeCount: 3, number: 163 }
