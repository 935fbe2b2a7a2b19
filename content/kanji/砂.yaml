readings:
  - { text: サ, stage: elementary }
  - { text: シャ, stage: juniorHigh }
  - { text: すな, stage: elementary }
radical: { form: 石, name: いしへん, strokeCount: 5, number: 112 }
meaning: 岩がくだけてできた、細かいつぶ。すな。
usages:
  - 砂[さ]糖[とう]
  - 砂[さ]鉄[てつ]
  - 砂[すな]場[ば]
  - 土[ど]砂[しゃ]
origin: 「少（ショウ→サ）」は音と、小さいつぶの意味を持つ。「石」と合わせて、石が細かくくだけた「すな」を表す。
components:
  - { strokeRanges: [[1, 5]], role: meaning, label: 石 }
  - { strokeRanges: [[6, 9]], role: sound, label: サ }
writingHint: 「少」は真ん中のたて画（6画目）から始めて、最後は左下へはらおう。
