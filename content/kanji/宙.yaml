readings:
  - { text: チュウ, stage: elementary }
radical: { form: 宀, name: うかんむり, strokeCount: 3, number: 40 }
meaning: はてしなく広がる大空。地面からはなれたところ。
usages:
  - 宙[ちゅう]返[がえ]り
  - 宇[う]宙[ちゅう]
  - 宇[う]宙[ちゅう]船[せん]
promptPhrase: イルカの宙[ちゅう]返[がえ]り
origin: うかんむりは屋根で、「由（ユウ→チュウ）」が音を示す。もとは屋根のてっぺんにわたす木のことだったが、のちに、世界を大きくおおう空を指すようになった。
components:
  - { strokeRanges: [[1, 3]], role: meaning, label: 屋根 }
  - { strokeRanges: [[4, 8]], role: sound, label: チュウ }
writingHint: 「由」の中は、たて画（6画目）が先で、横画があとだよ。
