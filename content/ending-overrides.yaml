# Endings that the rules in scripts/data/strokes/labelEndings.ts get wrong. See docs/strokes.md.
# Keyed by kanji, then by 1-based stroke index.
吸:
  5:
    {
      ending: sweep,
      isChecked: true,
      reason: 'Typed ㇋ as in 辶, but 及 ends in a long left sweep.',
    }
探:
  7: { ending: stop, reason: 'Typed ㇟, but the bend under 冖 stops.' }
疑:
  2: { ending: stop, trimHook: true, reason: 'Drawn with a hook, but the upper-left 匕 stops.' }
