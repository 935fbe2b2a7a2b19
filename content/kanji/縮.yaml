readings:
  - { text: シュク, stage: elementary }
  - { text: ちぢ.む, stage: elementary }
  - { text: ちぢ.まる, stage: elementary }
  - { text: ちぢ.める, stage: elementary }
  - { text: ちぢ.れる, stage: elementary }
  - { text: ちぢ.らす, stage: elementary }
radical: { form: 糸, name: いとへん, strokeCount: 6, number: 120 }
