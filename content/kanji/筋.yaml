readings:
  - { text: キン, stage: elementary }
  - { text: すじ, stage: elementary }
radical: { form: ⺮, name: たけかんむり, strokeCount: 6, number: 118 }
meaning: 体を動かすすじ。細長く続くもの。話の流れ。
usages:
  - 筋[きん]肉[にく]
  - 鉄[てっ]筋[きん]
  - 筋[すじ]道[みち]
  - 首[くび]筋[すじ]
origin: すじの多い「竹」と、「月（肉）」と「力」を合わせた字。力を入れるともり上がる、体のすじを表す。
components:
  - { strokeRanges: [[1, 6]], role: meaning, label: 竹 }
  - { strokeRanges: [[7, 10]], role: meaning, label: 肉 }
  - { strokeRanges: [[11, 12]], role: meaning, label: 力 }
writingHint: 右下は「力」だから、12画目を上につき出そう。
