readings:
  - { text: テキ, stage: elementary }
  - { text: かたき, stage: juniorHigh }
radical: { form: 攵, name: のぶん, strokeCount: 4, number: 66 }
meaning: 戦いや試合で争う相手。かたき。
usages:
  - 強[きょう]敵[てき]
  - 敵[てき]意[い]
  - 天[てん]敵[てき]
  - 無[む]敵[てき]
promptPhrase: 強[きょう]敵[てき]と戦[たたか]う
origin: 右側の「のぶん」は、ぼうを手に持って打つ形で、左側は「テキ」の音を表す。正面から向かい合って戦う相手のことをいう。
components:
  - { strokeRanges: [[1, 11]], role: sound, label: テキ }
  - { strokeRanges: [[12, 15]], role: meaning, label: 打つ }
writingHint: 左側は「商」と似ているけれど、囲みの中は「古」だよ。
