readings:
  - { text: サツ, stage: elementary }
  - { text: サク, stage: highSchool }
radical: { form: 冂, name: どうがまえ, strokeCount: 2, number: 13 }
meaning: とじた本。本を数える言葉。
usages:
  - 一[いっ]冊[さつ]
  - 冊[さっ]子[し]
  - 別[べっ]冊[さつ]
  - 冊[さっ]数[すう]
promptPhrase: 本[ほん]を一[いっ]冊[さつ]読[よ]む
origin: 文字を書いた細長い竹や木のふだをならべて、ひもでとじた形。紙がなかった時代の「本」を表す。
components:
  - { strokeRanges: [[1, 4]], role: picture, label: 竹のふだ }
  - { strokeRanges: [[5, 5]], role: picture, label: ひも }
writingHint: 横画は最後の5画目で、ひもを通すように左から右へつらぬこう。
