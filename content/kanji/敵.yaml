readings:
  - { text: テキ, stage: elementary }
  - { text: かたき, stage: juniorHigh }
radical: { form: 攵, name: のぶん, strokeCount: 4, number: 66 }
