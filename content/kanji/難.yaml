readings:
  - { text: ナン, stage: elementary }
  - { text: かた.い, stage: highSchool }
  - { text: むずか.しい, stage: elementary }
radical: { form: 隹, name: ふるとり, strokeCount: 8, number: 172 }
