readings:
  - { text: キン, stage: elementary }
  - { text: ゴン, stage: highSchool }
  - { text: つと.める, stage: elementary }
  - { text: つと.まる, stage: elementary }
radical: { form: 力, name: ちから, strokeCount: 2, number: 19 }
