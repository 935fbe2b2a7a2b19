readings:
  - { text: リツ, stage: elementary }
  - { text: リチ, stage: highSchool }
radical: { form: 彳, name: ぎょうにんべん, strokeCount: 3, number: 60 }
meaning: 守るべき決まり。音楽の調子。
usages:
  - 法[ほう]律[りつ]
  - 規[き]律[りつ]
  - 一[いち]律[りつ]
  - 調[ちょう]律[りつ]
promptPhrase: 法[ほう]律[りつ]を守[まも]る
origin: ぎょうにんべんは道、右側は筆を手に持つ形。人の進むべき道を書き記した「決まり」を表すという説がある。右側は音を表すとも考えられている。
components:
  - { strokeRanges: [[1, 3]], role: meaning, label: 道 }
  - { strokeRanges: [[4, 9]], role: meaning, label: 筆を持つ手 }
writingHint: 右側は横画をすべて書いてから、最後に長いたて画を通そう。
