readings:
  - { text: スイ, stage: elementary }
  - { text: お.す, stage: juniorHigh }
radical: { form: 扌, name: てへん, strokeCount: 3, number: 64 }
meaning: 前へおし進める。おしはかる。人にすすめる。
usages:
  - 推[すい]理[り]
  - 推[すい]測[そく]
  - 推[すい]進[しん]
  - 推[お]す
promptPhrase: 推[すい]理[り]小[しょう]説[せつ]を読[よ]む
origin: てへんと、音を表す「隹（スイ）」で、手で前へおすことを表す。そこから、考えを先へ進める意味や、人をすすめる意味に広がった。
components:
  - { strokeRanges: [[1, 3]], role: meaning, label: 手 }
  - { strokeRanges: [[4, 11]], role: sound, label: スイ }
writingHint: 右側の横画は四本で、一本書いたら、たて（8画目）、残りの三本と続けよう。
