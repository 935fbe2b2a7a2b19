readings:
  - { text: とど.ける, stage: elementary }
  - { text: とど.く, stage: elementary }
radical: { form: 尸, name: しかばね, strokeCount: 3, number: 44 }
meaning: ものを相手のところへ送る。着く。申し出る。
usages:
  - 届[とど]ける
  - 届[とど]く
  - 届[とど]け出[で]
  - 見[み]届[とど]ける
promptPhrase: 荷[に]物[もつ]を届[とど]ける
origin: もとの字は「屆（カイ）」で、今の「由」は、音を示す部分を略した形。しかばねは人の体で、人が行き着くことを表したという説がある。日本では、ふつう訓読みだけで使う。
components:
  - { strokeRanges: [[1, 3]], role: meaning, label: 人の体 }
  - { strokeRanges: [[4, 8]], role: sound, label: カイ }
writingHint: 6画目のたて画は上につき出し、中の横画より先に書こう。
