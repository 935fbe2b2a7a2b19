readings:
  - { text: ユウ, stage: elementary }
radical: { form: ⻏, name: おおざと, strokeCount: 3, number: 163 }
meaning: 手紙や荷物を、あて先まで運ぶ仕組み。
usages:
  - 郵[ゆう]便[びん]
  - 郵[ゆう]便[びん]局[きょく]
  - 郵[ゆう]送[そう]
promptPhrase: 郵[ゆう]便[びん]ポスト
origin: 遠くへ手紙を運ぶ使者が、休んだり馬をかえたりした宿場のこと。国のはてを意味する「垂（スイ）」と、村を表すおおざとを合わせたという説がある。
components:
  - { strokeRanges: [[1, 8]], role: meaning, label: 国のはて }
  - { strokeRanges: [[9, 11]], role: meaning, label: 村 }
writingHint: おおざとは三画なので、9画目と10画目を続けて書かないでね。
