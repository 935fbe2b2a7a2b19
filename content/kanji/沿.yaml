readings:
  - { text: エン, stage: elementary }
  - { text: そ.う, stage: elementary }
radical: { form: 氵, name: さんずい, strokeCount: 3, number: 85 }
meaning: 川や道などから、はなれずに続く。そう。
usages:
  - 沿[えん]岸[がん]
  - 沿[えん]線[せん]
  - 沿[そ]う
  - 川[かわ]沿[ぞ]い
origin: さんずいは水、右の部分はエンという音を表す。川の流れにしたがって進むことから、「そう」意味になった。
components:
  - { strokeRanges: [[1, 3]], role: meaning, label: 水 }
  - { strokeRanges: [[4, 8]], role: sound, label: エン }
writingHint: 右側は「八」の下に「口」で、「谷」を書くと「浴」になってしまうよ。
