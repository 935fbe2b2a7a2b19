readings:
  - { text: キョウ, stage: elementary }
  - { text: ク, stage: highSchool }
  - { text: そな.える, stage: elementary }
  - { text: とも, stage: elementary }
radical: { form: 亻, name: にんべん, strokeCount: 2, number: 9 }
meaning: 神や仏にそなえる。差し出す。おともをする。
usages:
  - 提[てい]供[きょう]
  - 供[きょう]給[きゅう]
  - 供[そな]える
  - 子[こ]供[ども]
origin: 「共（キョウ）」は両手で物をささげ持つ形で、音も表す。にんべんをつけて、人が物をそなえることを表す。
components:
  - { strokeRanges: [[1, 2]], role: meaning, label: 人 }
  - { strokeRanges: [[3, 8]], role: sound, label: キョウ }
writingHint: 右側は、横、たて、たて、横の順に書いてから、下の二画に進もう。
