readings:
  - { text: シュウ, stage: elementary }
  - { text: ジュ, stage: highSchool }
  - { text: つ.く, stage: juniorHigh }
  - { text: つ.ける, stage: juniorHigh }
radical: { form: 尢, name: だいのまげあし, strokeCount: 3, number: 43 }
meaning: 仕事や役目につく。なしとげる。
usages:
  - 就[しゅう]職[しょく]
  - 就[しゅう]任[にん]
  - 就[しゅう]学[がく]
promptPhrase: 会[かい]社[しゃ]に就[しゅう]職[しょく]する
origin: 「京」は高いおかに建つ家、「尤（ユウ→シュウ）」は音を表すという説がある。高いところへ行って住みつくことから、「つく」意味を表す。
components:
  - { strokeRanges: [[1, 8]], role: meaning, label: 高いおか }
  - { strokeRanges: [[9, 12]], role: sound, label: シュウ }
writingHint: 右側は「犬」とちがい、11画目を下ろしてから右へ曲げるよ。
