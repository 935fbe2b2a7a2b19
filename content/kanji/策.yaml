readings:
  - { text: サク, stage: elementary }
radical: { form: 竹, name: たけかんむり, strokeCount: 6, number: 118 }
meaning: うまくいくように考えた方法。はかりごと。
usages:
  - 対[たい]策[さく]
  - 政[せい]策[さく]
  - 解[かい]決[けつ]策[さく]
  - 散[さん]策[さく]
origin: 「竹」と、音を表す「朿（シ→サク）」で、もとは馬を打つ竹のむちのこと。文字を書く竹のふだも指し、そこから「はかりごと」の意味になった。
components:
  - { strokeRanges: [[1, 6]], role: meaning, label: 竹 }
  - { strokeRanges: [[7, 12]], role: sound, label: サク }
writingHint: 上はくさかんむりではなく、たけかんむり。下を「束」にしないでね。
