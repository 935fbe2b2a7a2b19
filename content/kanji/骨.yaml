readings:
  - { text: コツ, stage: elementary }
  - { text: ほね, stage: elementary }
radical: { form: 骨, name: ほね, strokeCount: 10, number: 188 }
meaning: 体を内側から支える、かたいもの。ほね。
usages:
  - 骨[こっ]折[せつ]
  - 鉄[てっ]骨[こつ]
  - 骨[ほね]
  - 背[せ]骨[ぼね]
origin: 上の部分は、ほねの関節の形だという説がある。体を表す「月（肉）」と合わせて、体の中のほねを表す。
components:
  - { strokeRanges: [[1, 6]], role: picture, label: 関節 }
  - { strokeRanges: [[7, 10]], role: meaning, label: 体 }
writingHint: 上の囲みの中は、たて（3画目）が先で、その右に横（4画目）を書くよ。
