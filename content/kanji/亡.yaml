readings:
  - { text: ボウ, stage: elementary }
  - { text: モウ, stage: highSchool }
  - { text: な.い, stage: highSchool }
radical: { form: 亠, name: なべぶた, strokeCount: 2, number: 8 }
