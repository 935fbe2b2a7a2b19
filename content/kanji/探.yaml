readings:
  - { text: タン, stage: elementary }
  - { text: さぐ.る, stage: juniorHigh }
  - { text: さが.す, stage: elementary }
radical: { form: 扌, name: てへん, strokeCount: 3, number: 64 }
meaning: 見えないものや知りたいことを、さがし求める。
usages:
  - 探[たん]検[けん]
  - 探[さが]す
  - 探[たん]究[きゅう]
  - 探[たん]知[ち]機[き]
promptPhrase: 無[む]人[じん]島[とう]を探[たん]検[けん]する
origin: 右側は「深」と同じ形で、「おく深い」という意味と音を表す。これにてへんをつけて、おくのほうまで手を入れてさぐることを表した。
components:
  - { strokeRanges: [[1, 3]], role: meaning, label: 手 }
  - { strokeRanges: [[4, 11]], role: sound, label: タン }
writingHint: 右上は「ワ」の形だから、てっぺんに点をつけないようにしよう。
