readings:
  - { text: ウ, stage: elementary }
radical: { form: 宀, name: うかんむり, strokeCount: 3, number: 40 }
meaning: 大きな屋根。天におおわれた、広い世界。
usages:
  - 宇[う]宙[ちゅう]
  - 宇[う]宙[ちゅう]船[せん]
  - 宇[う]宙[ちゅう]飛[ひ]行[こう]士[し]
origin: うかんむりは屋根、「于（ウ）」は音を表す。家をおおう大きな屋根のことから、天の下に広がる世界を指すようになった。
components:
  - { strokeRanges: [[1, 3]], role: meaning, label: 屋根 }
  - { strokeRanges: [[4, 6]], role: sound, label: ウ }
writingHint: 「字」と似ているけれど、下は横画二本と、はねるたて画だよ。
