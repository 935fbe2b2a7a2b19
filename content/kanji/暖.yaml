readings:
  - { text: ダン, stage: elementary }
  - { text: あたた.か, stage: elementary }
  - { text: あたた.かい, stage: elementary }
  - { text: あたた.まる, stage: elementary }
  - { text: あたた.める, stage: elementary }
radical: { form: 日, name: ひへん, strokeCount: 4, number: 72 }
