# Endings that the rules in scripts/data/strokes/endingRules.ts get wrong. See docs/strokes.md.
# Keyed by kanji, then by 1-based stroke index.
疑:
  2:
    ending: stop
    trimHook: true
    reason: KanjiVG draws a hook, but the 匕 at the upper left stops in Klee One.
吸:
  5:
    ending: sweep
    isChecked: true
    reason: Typed ㇋ as in 辶, but 及 ends in a long left sweep.
困:
  6:
    ending: sweep
    isChecked: false
    reason: An enclosed right sweep is also written as a stop, as the one in 恩 is.
探:
  7:
    ending: stop
    reason: Typed ㇟, but the bend under 冖 has no hook.
班:
  6:
    ending: sweep
    isChecked: true
    reason: Typed like the last dot of 竹 as a crown, but it is a long left sweep.
預:
  3:
    ending: hook
    reason: Typed ㇇a, but it is the same hooked bar as stroke 10 of 疑.
