readings:
  - { text: ジュン, stage: elementary }
radical: { form: 糸, name: いとへん, strokeCount: 6, number: 120 }
meaning: まじりけがない。ありのままで、かざらない。
usages:
  - 単[たん]純[じゅん]
  - 純[じゅん]白[ぱく]
  - 純[じゅん]金[きん]
  - 純[じゅん]真[しん]
origin: まゆからとったままで、ほかのものがまじっていない「糸」がもとの意味。そこから、まじりけのないもの全体に使うようになった。「屯（トン→ジュン）」は音を示す。
components:
  - { strokeRanges: [[1, 6]], role: meaning, label: 糸 }
  - { strokeRanges: [[7, 10]], role: sound, label: ジュン }
writingHint: 最後の10画目は、7画目の上につき出して書き始め、下で右へ曲げるよ。
