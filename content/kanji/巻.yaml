readings:
  - { text: カン, stage: elementary }
  - { text: ま.く, stage: elementary }
  - { text: まき, stage: elementary }
radical: { form: 己, name: おのれ, strokeCount: 3, number: 49 }
meaning: ぐるぐるとまく。まき物や本。
usages:
  - 巻[ま]く
  - 巻[まき]物[もの]
  - 上[じょう]巻[かん]
  - 巻[かん]末[まつ]
promptPhrase: マフラーを巻[ま]く
origin: もとの字は「卷（カン）」。上は両手で丸める形で音も表し、下は体を丸めた人の形だという説がある。そこから「まく」意味を表す。
components:
  - { strokeRanges: [[1, 6]], role: sound, label: カン }
  - { strokeRanges: [[7, 9]], role: meaning, label: 丸まる人 }
writingHint: 下は三画で書く「己（おのれ）」で、「刀」にすると別の字になるよ。
