import * as fc from 'fast-check';

import { DEFAULT_SETTINGS } from '../../constants/defaultSettings';
import { parseAttempts, parseProgress, parseSettings } from '../../lib/storage/valueFormat';
import {
  copyEntries,
  createStorageWithFlowers,
  earnFlower,
  flushStorage,
  launchStore,
  listFlowers,
  loadStoredState,
  recordPass,
} from './storeHarness';

jest.useFakeTimers();

let storage;

beforeEach(async () => {
  storage = await createStorageWithFlowers('宇', '我');
});

function editValue(key, edit) {
  const text = edit(storage.entries.get(key));
  storage.entries.set(key, text);
  return text;
}

async function launchAndEarnFlower(kanjiId) {
  const store = await launchStore(storage);
  earnFlower(store, kanjiId);
  await flushStorage();
  return store;
}

describe.each([
  ['is truncated', (text) => text.slice(0, -20), ['宇']],
  ['has a field of the wrong type', (text) => text.replace('"flower":true', '"flower":1'), ['我']],
  ['has an unknown result', (text) => text.replace('"pass"', '"draw"'), ['我']],
  ['has a count that is text', (text) => text.replace('{}', '{"order":"2"}'), ['我']],
  ['has an unknown kanji', (text) => text.replace('宇', '一'), ['我']],
  ['has no version', (text) => text.replace('"version":1,', ''), ['宇', '我']],
  ['is a number', () => '42', []],
  ['is null', () => 'null', []],
  ['is empty', () => '', []],
])('when the progress value %s', (_description, edit, survivingFlowers) => {
  test('valid records survive the next write', async () => {
    editValue('progress', edit);
    await launchAndEarnFlower('亡');

    expect(listFlowers(await loadStoredState(storage))).toEqual([...survivingFlowers, '亡']);
  });

  test('the original text is in a backup key', async () => {
    const corruptText = editValue('progress', edit);
    await launchAndEarnFlower('亡');

    expect(storage.entries.get('backup:progress:1')).toBe(corruptText);
  });
});

test('does not overwrite a corrupt value when its backup fails', async () => {
  const corruptText = editValue('progress', (text) => text.slice(0, -20));
  storage.injectFault('setItem', 'throw', { key: 'backup:progress:1' });
  await launchAndEarnFlower('亡');

  expect(storage.entries.get('progress')).toBe(corruptText);
});

test('keeps the first backup after a second corruption', async () => {
  editValue('progress', () => 'first');
  await launchAndEarnFlower('亡');
  editValue('progress', () => 'second');
  await launchAndEarnFlower('亡');

  expect(copyEntries(storage)).toMatchObject({
    'backup:progress:1': 'first',
    'backup:progress:2': 'second',
  });
});

test('replaces only the invalid setting with its default', async () => {
  editValue('settings', () => '{"version":1,"strictness":"extreme","hand":"left"}');

  expect((await loadStoredState(storage)).settings).toEqual({ ...DEFAULT_SETTINGS, hand: 'left' });
});

test('appends to the complete records of truncated attempts, after a backup', async () => {
  await launchAndEarnFlower('宇');
  const corruptText = editValue('attempts:宇:1', (text) => text.slice(0, -20));
  await launchAndEarnFlower('宇');

  expect(await (await loadStoredState(storage)).loadAttempts('宇', 1)).toHaveLength(2);
  expect(storage.entries.get('backup:attempts:宇:1:1')).toBe(corruptText);
});

describe('a value from a newer version', () => {
  const setNewerVersion = (text = '{"version":1}') => text.replace('"version":1', '"version":2');

  test.each(['progress', 'settings', 'attempts:宇:1'])(
    'in %s is left untouched, and storage is unavailable',
    async (key) => {
      const newerText = editValue(key, setNewerVersion);
      const store = await launchStore(storage);
      store.getState().updateSettings({ hand: 'left' });
      recordPass(store, '宇');
      await flushStorage();

      expect(storage.entries.get(key)).toBe(newerText);
      expect(store.getState().storageStatus).toBe('unavailable');
    },
  );

  test('still shows the records that this version can read', async () => {
    editValue('progress', setNewerVersion);

    expect(listFlowers(await loadStoredState(storage))).toEqual(['宇', '我']);
  });
});

test('truncation at any length keeps exactly the complete records', () => {
  const text = storage.entries.get('progress');
  for (let length = 0; length < text.length; length += 1) {
    const prefix = text.slice(0, length);
    const completeRecordCount = prefix.split('}}').length - 1;

    expect(Object.keys(parseProgress(prefix).value)).toEqual(
      ['宇', '我'].slice(0, completeRecordCount),
    );
  }
});

test.each([parseSettings, parseProgress, parseAttempts])(
  '%p reports arbitrary text as corrupt',
  (parseValue) => {
    fc.assert(
      fc.property(
        fc.oneof(fc.string(), fc.json()),
        (text) => parseValue(text).status === 'corrupt',
      ),
      { seed: 1 },
    );
  },
);
