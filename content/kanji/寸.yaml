readings:
  - { text: スン, stage: elementary }
radical: { form: 寸, name: すん, strokeCount: 3, number: 41 }
meaning: 昔の長さの単位で、約3センチ。長さ。ほんの少し。
usages:
  - 寸[すん]法[ぽう]
  - 寸[すん]前[ぜん]
  - 一[いっ]寸[すん]法[ぼう]師[し]
  - 原[げん]寸[すん]大[だい]
promptPhrase: 寸[すん]法[ぽう]を測[はか]る
origin: 手の形に、しるしの点をつけた字。手首から脈をみるところまでの短い長さを表すという説や、指一本のはばを表すという説がある。
components:
  - { strokeRanges: [[1, 2]], role: picture, label: 手 }
  - { strokeRanges: [[3, 3]], role: meaning, label: しるし }
writingHint: 「才」と似ているけれど、3画目は左はらいではなく、点だよ。
