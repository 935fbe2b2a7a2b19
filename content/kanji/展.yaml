readings:
  - { text: テン, stage: elementary }
radical: { form: 尸, name: しかばね, strokeCount: 3, number: 44 }
meaning: 広げてならべる。のびて広がる。
usages:
  - 発[はっ]展[てん]
  - 展[てん]示[じ]
  - 展[てん]覧[らん]会[かい]
  - 展[てん]開[かい]
promptPhrase: 町[まち]が発[はっ]展[てん]する
origin: しかばねは人が体を横にした形で、中の部分は「テン」の音を表す字を略したもの。ねころんで手足をのばすことから、「広げる」の意味になったという説がある。
components:
  - { strokeRanges: [[1, 3]], role: meaning, label: 人の体 }
  - { strokeRanges: [[4, 10]], role: sound, label: テン }
writingHint: 下は「衣」とちがうので、8画目の左にはらいを足さないでね。
