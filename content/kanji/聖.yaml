readings:
  - { text: セイ, stage: elementary }
radical: { form: 耳, name: みみ, strokeCount: 6, number: 128 }
meaning: ちえや行いが特にすぐれた人。清らかでとうとい。
usages:
  - 聖[せい]火[か]
  - 聖[せい]書[しょ]
  - 神[しん]聖[せい]
  - 聖[せい]地[ち]
promptPhrase: 聖[せい]火[か]リレー
origin: 「耳」と「口」と、まっすぐ立つ人の形からでき、神の声を聞き取れるすぐれた人を表すという説がある。「耳」に、音を表す「呈（テイ→セイ）」を合わせた字ともいわれる。
components:
  - { strokeRanges: [[1, 6]], role: meaning, label: 耳 }
  - { strokeRanges: [[7, 9]], role: meaning, label: 口 }
  - { strokeRanges: [[10, 13]], role: meaning, label: 立つ人 }
writingHint: 「耳」「口」「王」の順に書き、5画目は右上へ向けよう。
