readings:
  - { text: ハ, stage: elementary }
radical: { form: 氵, name: さんずい, strokeCount: 3, number: 85 }
meaning: もとから分かれ出たものや仲間。人を差し向ける。
usages:
  - 立[りっ]派[ぱ]
  - 派[は]手[で]
  - 流[りゅう]派[は]
  - 少[しょう]数[すう]派[は]
promptPhrase: 立[りっ]派[ぱ]な建[たて]物[もの]
origin: 右側は、川が枝分かれして流れる形だという説がある。さんずいをつけて支流を表し、そこから、分かれてできた人の集まりも指すようになった。
components:
  - { strokeRanges: [[1, 3]], role: meaning, label: 水 }
  - { strokeRanges: [[4, 9]], role: meaning, label: 枝分かれ }
writingHint: 右側は「脈」と同じ形で、4画目と5画目は続けずに分けて書くよ。
