readings:
  - { text: タン, stage: elementary }
  - { text: かつ.ぐ, stage: highSchool }
  - { text: にな.う, stage: highSchool }
radical: { form: 扌, name: てへん, strokeCount: 3, number: 64 }
