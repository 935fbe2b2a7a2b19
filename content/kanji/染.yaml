readings:
  - { text: セン, stage: juniorHigh }
  - { text: そ.める, stage: elementary }
  - { text: そ.まる, stage: elementary }
  - { text: し.みる, stage: highSchool }
  - { text: し.み, stage: highSchool }
radical: { form: 木, name: き, strokeCount: 4, number: 75 }
