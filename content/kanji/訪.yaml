readings:
  - { text: ホウ, stage: elementary }
  - { text: おとず.れる, stage: juniorHigh }
  - { text: たず.ねる, stage: elementary }
radical: { form: 言, name: ごんべん, strokeCount: 7, number: 149 }
meaning: 人の家や、ある土地をたずねて行く。
usages:
  - 訪[ほう]問[もん]
  - 訪[たず]ねる
  - 来[らい]訪[ほう]
  - 訪[ほう]日[にち]
promptPhrase: 家[か]庭[てい]訪[ほう]問[もん]
origin: もとは、あちこちの人に意見を聞いて回ることだったので、ごんべんがつく。そこから、人に会いに行く意味になった。「方（ホウ）」は音を受け持つ。
components:
  - { strokeRanges: [[1, 7]], role: meaning, label: 言葉 }
  - { strokeRanges: [[8, 11]], role: sound, label: ホウ }
writingHint: 「方」は、はねのある10画目が先で、左はらいが最後だよ。
