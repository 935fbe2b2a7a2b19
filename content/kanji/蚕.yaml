readings:
  - { text: サン, stage: elementary }
  - { text: かいこ, stage: elementary }
radical: { form: 虫, name: むし, strokeCount: 6, number: 142 }
meaning: クワの葉を食べて、まゆを作る虫。かいこ。
usages:
  - 蚕[かいこ]
  - 養[よう]蚕[さん]
  - 養[よう]蚕[さん]業[ぎょう]
promptPhrase: 蚕[かいこ]がまゆを作[つく]る
origin: もとの字は「蠶（サン）」で、音を表す部分の下に「虫」が二つあった。今は上を「天」、下を一つの「虫」にして、糸をはく「かいこ」を表す。
components:
  - { strokeRanges: [[1, 4]], role: sound, label: サン }
  - { strokeRanges: [[5, 10]], role: meaning, label: 虫 }
writingHint: 上は「天」で、3画目をつき出すと「夫」になるよ。
