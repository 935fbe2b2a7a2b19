readings:
  - { text: ケン, stage: highSchool }
  - { text: きぬ, stage: elementary }
radical: { form: 糸, name: いとへん, strokeCount: 6, number: 120 }
meaning: カイコのまゆからとった糸。その糸の布。
usages:
  - 絹[きぬ]織[おり]物[もの]
  - 絹[きぬ]糸[いと]
  - 絹[きぬ]
origin: いとへんに、ケンという音を表す右の部分をそえた字。カイコのまゆからとった糸で織った、つやのある布を表す。
components:
  - { strokeRanges: [[1, 6]], role: meaning, label: 糸 }
  - { strokeRanges: [[7, 13]], role: sound, label: ケン }
writingHint: 右側は「口」の下に「月」だから、「員」とまちがえないでね。
