readings:
  - { text: ジュク, stage: elementary }
  - { text: う.れる, stage: juniorHigh }
radical: { form: 灬, name: れんが, strokeCount: 4, number: 86 }
meaning: よくにえる。実がうれる。十分である。
usages:
  - 熟[じゅく]語[ご]
  - 半[はん]熟[じゅく]
  - 未[み]熟[じゅく]
  - 熟[じゅく]す
origin: 下の四つの点は火、上の「孰（ジュク）」は音を表す。食べ物を火でよくにることから、実がうれることや、十分であることも表す。
components:
  - { strokeRanges: [[1, 11]], role: sound, label: ジュク }
  - { strokeRanges: [[12, 15]], role: meaning, label: 火 }
writingHint: 左上は「熱」とちがう形で、右上の「丸」は左はらい（9画目）から書くよ。
