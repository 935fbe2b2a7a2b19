readings:
  - { text: ジョウ, stage: elementary }
  - { text: む.す, stage: juniorHigh }
  - { text: む.れる, stage: juniorHigh }
  - { text: む.らす, stage: juniorHigh }
radical: { form: 艹, name: くさかんむり, strokeCount: 3, number: 140 }
meaning: 湯気が立ちのぼる。湯気で熱する。
usages:
  - 蒸[じょう]発[はつ]
  - 水[すい]蒸[じょう]気[き]
  - 蒸[じょう]気[き]機[き]関[かん]車[しゃ]
  - 蒸[む]す
origin: 下の「烝（ジョウ）」は、火の熱が立ちのぼることで、音も表す。くさかんむりがついて、もとは燃やすアサのくきを指したが、「むす」意味に使うようになった。
components:
  - { strokeRanges: [[1, 3]], role: meaning, label: 草 }
  - { strokeRanges: [[4, 13]], role: sound, label: ジョウ }
writingHint: 四つの点の上にある横画（9画目）を、わすれやすいよ。
