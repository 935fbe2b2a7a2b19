readings:
  - { text: キ, stage: elementary }
  - { text: たっと.い, stage: juniorHigh }
  - { text: とうと.い, stage: juniorHigh }
  - { text: たっと.ぶ, stage: juniorHigh }
  - { text: とうと.ぶ, stage: juniorHigh }
radical: { form: 貝, name: かい, strokeCount: 7, number: 154 }
