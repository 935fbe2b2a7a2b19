readings:
  - { text: チン, stage: elementary }
radical: { form: 貝, name: かい, strokeCount: 7, number: 154 }
