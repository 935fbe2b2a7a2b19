readings:
  - { text: ハイ, stage: elementary }
  - { text: おが.む, stage: elementary }
radical: { form: 扌, name: てへん, strokeCount: 3, number: 64 }
meaning: 頭を下げておがむ。つつしんで何かをする。
usages:
  - 参[さん]拝[ぱい]
  - 拝[おが]む
  - 拝[はい]見[けん]
  - 拝[はい]借[しゃく]
promptPhrase: 神[じん]社[じゃ]に参[さん]拝[ぱい]する
origin: もとの字は「拜（ハイ）」で、左は手、右は草花の形。こしをかがめて草花をつむすがたから、おじぎをする意味になったという説がある。
components:
  - { strokeRanges: [[1, 3]], role: meaning, label: 手 }
  - { strokeRanges: [[4, 8]], role: meaning, label: 草花 }
writingHint: 右側は横画を四本書いてから、たて画を通そう。
