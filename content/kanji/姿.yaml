readings:
  - { text: シ, stage: elementary }
  - { text: すがた, stage: elementary }
radical: { form: 女, name: おんな, strokeCount: 3, number: 38 }
meaning: 体の形やかっこう。ものの様子。
usages:
  - 姿[し]勢[せい]
  - 容[よう]姿[し]
  - 姿[すがた]
  - 後[うし]ろ姿[すがた]
promptPhrase: よい姿[し]勢[せい]で立[た]つ
origin: 「女」の上の「次（シ）」が音を表す。身なりを整えた女の人の様子から、広く「すがた」を表すようになった。
components:
  - { strokeRanges: [[1, 6]], role: sound, label: シ }
  - { strokeRanges: [[7, 9]], role: meaning, label: 女の人 }
writingHint: 左上はさんずいより一画少ない二画で、「女」の横画は最後に書くよ。
