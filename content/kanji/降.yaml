readings:
  - { text: コウ, stage: elementary }
  - { text: お.りる, stage: elementary }
  - { text: お.ろす, stage: elementary }
  - { text: ふ.る, stage: elementary }
radical: { form: ⻖, name: こざとへん, strokeCount: 3, number: 170 }
