readings:
  - { text: ソウ, stage: elementary }
  - { text: まど, stage: elementary }
radical: { form: 穴, name: あなかんむり, strokeCount: 5, number: 116 }
meaning: 光や風を入れるために、かべなどにあけた口。
usages:
  - 窓[まど]
  - 窓[まど]口[ぐち]
  - 車[しゃ]窓[そう]
  - 同[どう]窓[そう]会[かい]
promptPhrase: 窓[まど]を開[あ]ける
origin: 古くは「窗（ソウ）」と書き、あなかんむりの下は、けむりを出したり光を入れたりするまどの形だった。そこに「心」が加わり、まどの形は「ム」に略された。下の部分がソウの音を示す。
components:
  - { strokeRanges: [[1, 5]], role: meaning, label: あな }
  - { strokeRanges: [[6, 11]], role: sound, label: ソウ }
writingHint: あなかんむりなので、「ム」の前に4画目と5画目をわすれずに書こう。
