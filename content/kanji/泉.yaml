readings:
  - { text: セン, stage: elementary }
  - { text: いずみ, stage: elementary }
radical: { form: 水, name: みず, strokeCount: 4, number: 85 }
meaning: 地面の中から、自然にわき出る水。
usages:
  - 温[おん]泉[せん]
  - 泉[いずみ]
  - 源[げん]泉[せん]
promptPhrase: 温[おん]泉[せん]に入[はい]る
origin: 今は「白」と「水」に見えるが、もとは全体で一つの絵だったという説がある。上が岩のあなで、下はそこからわき出て流れる水。
components:
  - { strokeRanges: [[1, 5]], role: picture, label: 岩のあな }
  - { strokeRanges: [[6, 9]], role: picture, label: 流れる水 }
writingHint: 下の「水」は、真ん中のたて画（6画目）から書き始めよう。
