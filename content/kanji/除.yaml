readings:
  - { text: ジョ, stage: elementary }
  - { text: ジ, stage: juniorHigh }
  - { text: のぞ.く, stage: elementary }
radical: { form: ⻖, name: こざとへん, strokeCount: 3, number: 170 }
