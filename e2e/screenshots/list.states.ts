import { defineSequence } from './defineSequence';

defineSequence([
  { name: 'list-first-launch', enterState: (app) => app.launchApp() },
  { name: 'list-no-difficult-kanji', enterState: (app) => app.selectRadio('Difficult') },
]);

defineSequence([
  { name: 'list-in-progress', enterState: (app) => app.launchApp({ demo: 'in-progress' }) },
  { name: 'list-sticky-header', scrollFraction: 0.14 },
  { name: 'list-sort-strokes', enterState: (app) => app.selectRadio('Strokes') },
  { name: 'list-sort-radical', enterState: (app) => app.selectRadio('Radical') },
  {
    name: 'list-filter-no-flower',
    async enterState(app) {
      await app.selectRadio('Reading');
      await app.selectRadio('No flower yet');
    },
  },
  { name: 'list-filter-difficult', enterState: (app) => app.selectRadio('Difficult') },
]);

defineSequence([
  {
    name: 'list-search-reading',
    async enterState(app) {
      await app.launchApp({ demo: 'in-progress' });
      await app.list.searchKanji('しょ');
    },
  },
  { name: 'list-search-homework', enterState: (app) => app.list.searchKanji('宇宙、映画') },
  { name: 'list-search-no-match', enterState: (app) => app.list.searchKanji('ぱぴぷ') },
  { name: 'list-search-other-grade', enterState: (app) => app.list.searchKanji('山') },
]);

defineSequence([
  { name: 'list-complete', enterState: (app) => app.launchApp({ demo: 'complete' }) },
  { name: 'list-complete-no-flower', enterState: (app) => app.selectRadio('No flower yet') },
]);
