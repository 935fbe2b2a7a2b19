readings:
  - { text: チョウ, stage: elementary }
  - { text: いただ.く, stage: elementary }
  - { text: いただき, stage: elementary }
radical: { form: 頁, name: おおがい, strokeCount: 9, number: 181 }
