readings:
  - { text: ナン, stage: elementary }
  - { text: かた.い, stage: highSchool }
  - { text: むずか.しい, stage: elementary }
radical: { form: 隹, name: ふるとり, strokeCount: 8, number: 172 }
meaning: むずかしい。苦しみやわざわい。欠点をせめる。
usages:
  - 難[むずか]しい
  - 困[こん]難[なん]
  - 難[なん]問[もん]
  - 災[さい]難[なん]
promptPhrase: 難[むずか]しい問[もん]題[だい]
origin: 右側のふるとりは鳥を、左側は音を表す。もとは鳥の名前だったが、同じ音の「むずかしい」という言葉に、この字を借りて使ったという説がある。
components:
  - { strokeRanges: [[1, 10]], role: sound, label: ナン }
  - { strokeRanges: [[11, 18]], role: meaning, label: 鳥 }
writingHint: 左側は「漢」の右とよく似た形で、ふるとりの横画は四本だよ。
