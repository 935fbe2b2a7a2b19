readings:
  - { text: カク, stage: elementary }
radical: { form: 門, name: もんがまえ, strokeCount: 8, number: 169 }
