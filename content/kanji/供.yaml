readings:
  - { text: キョウ, stage: elementary }
  - { text: ク, stage: highSchool }
  - { text: そな.える, stage: elementary }
  - { text: とも, stage: elementary }
radical: { form: 亻, name: にんべん, strokeCount: 2, number: 9 }
