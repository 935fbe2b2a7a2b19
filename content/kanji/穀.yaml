readings:
  - { text: コク, stage: elementary }
radical: { form: 禾, name: のぎへん, strokeCount: 5, number: 115 }
meaning: 米や麦、豆など、実を主食にする作物。
usages:
  - 穀[こく]物[もつ]
  - 雑[ざっ]穀[こく]
  - 穀[こく]類[るい]
  - 穀[こく]倉[そう]地[ち]帯[たい]
origin: 左下の「禾（のぎ）」はイネのこと。残りの部分は音と、かたい「から」の意味を持つという説がある。からに包まれた米や麦の実を表す。
components:
  - { strokeRanges: [[6, 10]], role: meaning, label: イネ }
  - { strokeRanges: [[1, 5], [11, 14]], role: sound, label: コク }
writingHint: 左下は「木」の上に「ノ」（6画目）がつくので、落とさないでね。
