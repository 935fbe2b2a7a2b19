readings:
  - { text: カイ, stage: juniorHigh }
  - { text: はい, stage: elementary }
radical: { form: 火, name: ひ, strokeCount: 4, number: 86 }
meaning: 物が燃えたあとに残る粉。はい。
usages:
  - 灰[はい]色[いろ]
  - 火[か]山[ざん]灰[ばい]
  - 灰[はい]
  - 石[せっ]灰[かい]水[すい]
origin: 「火」の外側の部分は、もとは手の形。火が消えて、手でさわれるようになった燃えかすを表す。
components:
  - { strokeRanges: [[1, 2]], role: meaning, label: 手 }
  - { strokeRanges: [[3, 6]], role: meaning, label: 火 }
writingHint: 「広」のような上の点はなく、中の「火」は左右の点から書くよ。
