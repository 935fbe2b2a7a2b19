readings:
  - { text: カン, stage: elementary }
radical: { form: 竹, name: たけかんむり, strokeCount: 6, number: 118 }
meaning: 手軽で、こみいっていない。手紙や書き物。
usages:
  - 簡[かん]単[たん]
  - 簡[かん]潔[けつ]
  - 簡[かん]略[りゃく]
  - 木[もっ]簡[かん]
origin: 「竹」と、音を表す「間（カン）」で、紙のない時代に文字を書いた竹のふだを表す。のちに「手軽」の意味にも使うようになった。
components:
  - { strokeRanges: [[1, 6]], role: meaning, label: 竹 }
  - { strokeRanges: [[7, 18]], role: sound, label: カン }
writingHint: たけかんむりの下は「間」。中を「口」や「耳」にしないでね。
