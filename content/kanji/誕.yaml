readings:
  - { text: タン, stage: elementary }
radical: { form: 言, name: ごんべん, strokeCount: 7, number: 149 }
meaning: 子どもが生まれる。新しくできる。
usages:
  - 誕[たん]生[じょう]日[び]
  - 誕[たん]生[じょう]
  - 生[せい]誕[たん]
origin: 「延（エン→タン）」は音と、「のばす」という意味を受け持つ。「言」と合わせて、もとは話を大げさにすることをいった。「生まれる」の意味には、あとからこの字を借りて使った。
components:
  - { strokeRanges: [[1, 7]], role: meaning, label: 言葉 }
  - { strokeRanges: [[8, 15]], role: sound, label: タン }
writingHint: 右上は「任」の右側とはちがい、「ノ」の下に「止」を書くよ。
