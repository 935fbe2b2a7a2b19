readings:
  - { text: ソン, stage: elementary }
  - { text: たっと.い, stage: elementary }
  - { text: とうと.い, stage: elementary }
  - { text: たっと.ぶ, stage: elementary }
  - { text: とうと.ぶ, stage: elementary }
radical: { form: 寸, name: すん, strokeCount: 3, number: 41 }
