readings:
  - { text: ボ, stage: juniorHigh }
  - { text: く.れる, stage: elementary }
  - { text: く.らす, stage: elementary }
radical: { form: 日, name: ひ, strokeCount: 4, number: 72 }
meaning: 日がくれる。季節や年が終わる。生活する。
usages:
  - 暮[く]らす
  - 暮[く]れる
  - 夕[ゆう]暮[ぐ]れ
  - 暮[く]らし
promptPhrase: 家[か]族[ぞく]と暮[く]らす
origin: 上の「莫（ボ）」は、草むらに日がしずむ形で、音も表す。この字が「ない」の意味に使われるようになったため、「日」をもう一つ加えて、日ぐれを表した。
components:
  - { strokeRanges: [[1, 10]], role: sound, label: ボ }
  - { strokeRanges: [[11, 14]], role: meaning, label: 太陽 }
writingHint: 上にも下にも「日」があり、下を「土」にすると「墓」になるよ。
