readings:
  - { text: チョウ, stage: elementary }
radical: { form: 广, name: まだれ, strokeCount: 3, number: 53 }
meaning: 国や都道府県などの仕事をする役所。
usages:
  - 県[けん]庁[ちょう]
  - 気[き]象[しょう]庁[ちょう]
  - 官[かん]庁[ちょう]
  - 庁[ちょう]舎[しゃ]
promptPhrase: 県[けん]庁[ちょう]所[しょ]在[ざい]地[ち]
origin: もとの字は「廳（チョウ）」。建物を表すまだれの中に、よく聞くという意味の「聽（チョウ）」があり、人々のうったえを聞く役所を表した。今は中を、同じ音の「丁」と書く。
components:
  - { strokeRanges: [[1, 3]], role: meaning, label: 建物 }
  - { strokeRanges: [[4, 5]], role: sound, label: チョウ }
writingHint: 5画目は横画の上につき出さず、最後を左へはねるよ。
