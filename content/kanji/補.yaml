readings:
  - { text: ホ, stage: elementary }
  - { text: おぎな.う, stage: elementary }
radical: { form: 衤, name: ころもへん, strokeCount: 5, number: 145 }
meaning: 足りないところをうめる。助ける。
usages:
  - 補[ほ]給[きゅう]
  - 補[ほ]助[じょ]
  - 立[りっ]候[こう]補[ほ]
  - 補[おぎな]う
promptPhrase: 水[すい]分[ぶん]を補[ほ]給[きゅう]する
origin: ころもへんは着物で、「甫（ホ）」が音を表す。着物の破れに布を当ててつくろうことから、足りない分をうめる意味になった。
components:
  - { strokeRanges: [[1, 5]], role: meaning, label: 着物 }
  - { strokeRanges: [[6, 12]], role: sound, label: ホ }
writingHint: 左は「ネ」より一画多いころもへんで、4画目を落としやすいよ。
