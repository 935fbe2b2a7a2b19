readings:
  - { text: ラン, stage: juniorHigh }
  - { text: たまご, stage: elementary }
radical: { form: 卩, name: ふしづくり, strokeCount: 2, number: 26 }
meaning: 鳥や魚、虫などのたまご。
usages:
  - 卵[たまご]
  - 卵[たまご]焼[や]き
  - 生[なま]卵[たまご]
  - ゆで卵[たまご]
promptPhrase: メダカの卵[たまご]
origin: 丸いものが、左右に二つならんだ様子をえがいた字。魚やカエルなどのたまごの形だという説がある。
components:
  - { strokeRanges: [[1, 7]], role: picture, label: たまご }
writingHint: 左右に一つずつある点（3画目と6画目）を、落とさないでね。
