readings:
  - { text: ヒョウ, stage: elementary }
  - { text: たわら, stage: elementary }
radical: { form: 亻, name: にんべん, strokeCount: 2, number: 9 }
meaning: 米や炭などを入れる、わらで編んだふくろ。
usages:
  - 土[ど]俵[ひょう]
  - 米[こめ]俵[だわら]
  - 俵[たわら]
  - 一[いっ]俵[ぴょう]
promptPhrase: すもうの土[ど]俵[ひょう]
origin: 中国では、人に「分けあたえる」という意味の字で、「表（ヒョウ）」が音を示す。米などを入れる「たわら」は、日本で生まれた使い方。
components:
  - { strokeRanges: [[1, 2]], role: meaning, label: 人 }
  - { strokeRanges: [[3, 10]], role: sound, label: ヒョウ }
writingHint: 「表」は、横画を一本書いたら、次は4画目のたて画だよ。
