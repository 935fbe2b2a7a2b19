readings:
  - { text: ノウ, stage: elementary }
  - { text: ナッ, stage: juniorHigh }
  - { text: ナ, stage: highSchool }
  - { text: ナン, stage: highSchool }
  - { text: トウ, stage: juniorHigh }
  - { text: おさ.める, stage: elementary }
  - { text: おさ.まる, stage: elementary }
radical: { form: 糸, name: いとへん, strokeCount: 6, number: 120 }
