readings:
  - { text: ユウ, stage: elementary }
radical: { form: ⻏, name: おおざと, strokeCount: 3, number: 163 }
