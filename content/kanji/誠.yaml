readings:
  - { text: セイ, stage: elementary }
  - { text: まこと, stage: juniorHigh }
radical: { form: 言, name: ごんべん, strokeCount: 7, number: 149 }
meaning: うそやいつわりのない心。まごころ。
usages:
  - 誠[せい]実[じつ]
  - 誠[せい]意[い]
  - 忠[ちゅう]誠[せい]
promptPhrase: 誠[せい]実[じつ]な人[ひと]
origin: 「言」は言葉、「成（セイ）」は音を表す。言ったことと心の中とがぴったり合っていて、うそがないことをいう。
components:
  - { strokeRanges: [[1, 7]], role: meaning, label: 言葉 }
  - { strokeRanges: [[8, 13]], role: sound, label: セイ }
writingHint: 「成」は、8画目の左はらいが先で、横画はそのあとだよ。
