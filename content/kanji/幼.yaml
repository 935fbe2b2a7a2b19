readings:
  - { text: ヨウ, stage: elementary }
  - { text: おさな.い, stage: elementary }
radical: { form: 幺, name: いとがしら, strokeCount: 3, number: 52 }
meaning: 年が少ない。まだ十分に育っていない。
usages:
  - 幼[よう]虫[ちゅう]
  - 幼[おさな]い
  - 幼[よう]児[じ]
  - 幼[よう]少[しょう]
promptPhrase: セミの幼[よう]虫[ちゅう]
origin: 左側のいとがしらは、細くて小さな糸の形。「力」と合わせて、まだ力の弱い、小さな子どもを表すという説がある。
components:
  - { strokeRanges: [[1, 3]], role: meaning, label: 細い糸 }
  - { strokeRanges: [[4, 5]], role: meaning, label: 力 }
writingHint: 右側は「刀」ではなく「力」だから、5画目を上につき出そう。
