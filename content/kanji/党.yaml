readings:
  - { text: トウ, stage: elementary }
radical: { form: 儿, name: ひとあし, strokeCount: 2, number: 10 }
meaning: 同じ考えをもつ仲間。政治家などの集まり。
usages:
  - 政[せい]党[とう]
  - 野[や]党[とう]
  - 党[とう]首[しゅ]
  - 悪[あく]党[とう]
promptPhrase: 政[せい]党[とう]の代[だい]表[ひょう]
origin: もとの字は「黨（トウ）」で、「尚（ショウ→トウ）」が音を示し、下は「黒」だった。「黒」はすすけたかまどのことで、同じかまどを使う仲間を表したという説がある。
components:
  - { strokeRanges: [[1, 8]], role: sound, label: トウ }
  - { strokeRanges: [[9, 10]], role: meaning, label: もとは黒 }
writingHint: 上の三画は「学」とちがい、真ん中のたて画から書くよ。
