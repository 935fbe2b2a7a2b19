readings:
  - { text: サク, stage: elementary }
radical: { form: ⺮, name: たけかんむり, strokeCount: 6, number: 118 }
meaning: うまくいくように考えた方法。はかりごと。
usages:
  - 対[たい]策[さく]
  - 政[せい]策[さく]
  - 解[かい]決[けつ]策[さく]
  - 散[さん]策[さく]
origin: もとは馬を打つ竹のむちのことで、たけかんむりの下の「朿（シ→サク）」が音を示す。文字を書く竹のふだも指し、そこから「はかりごと」の意味になった。
components:
  - { strokeRanges: [[1, 6]], role: meaning, label: 竹 }
  - { strokeRanges: [[7, 12]], role: sound, label: サク }
writingHint: 上はたけかんむりで、下は「束」とちがって、囲みの下をとじないよ。
