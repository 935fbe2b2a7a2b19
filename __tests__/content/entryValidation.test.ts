import { stringify } from 'yaml';

import { parseContent } from '../../scripts/data/contentFile';
import { buildKnowledge } from '../../scripts/data/knowledge/buildKnowledge';
import { entrySchema } from '../../scripts/data/knowledge/entrySchema';
import { validateEntry } from '../../scripts/data/knowledge/validateEntry';

const FILE_NAME = 'kanji/映.yaml';
const ON_WORD = '映[えい]画[が]';
const KUN_WORD = '映[うつ]る';

const VALID_ENTRY = {
  readings: [
    { text: 'エイ', stage: 'elementary' },
    { text: 'うつ.る', stage: 'elementary' },
    { text: 'は.える', stage: 'juniorHigh' },
  ],
  radical: { form: '日', name: 'ひへん', strokeCount: 4, number: 72 },
  meaning: 'ものの形や色が映る。',
  usages: [ON_WORD, KUN_WORD],
  origin: '日の光を受けて、ものの形がくっきり見えることを表す。',
  components: [createComponent(1, 4), createComponent(5, 9)],
  writingHint: '全部で9画。9画目は右はらいだよ。',
};

function createComponent(firstIndex: number, lastIndex: number, label = '部分') {
  return { strokeRanges: [[firstIndex, lastIndex]], role: 'meaning', label };
}

function appendUsage(markup: string) {
  return { usages: [ON_WORD, KUN_WORD, markup] };
}

function validateYaml(yamlText: string) {
  const entry = parseContent(FILE_NAME, yamlText, entrySchema);
  validateEntry(FILE_NAME, entry, { id: '映', strokeCount: 9 });
}

function validateOverrides(overrides: object) {
  validateYaml(stringify({ ...VALID_ENTRY, ...overrides }));
}

function expectContentError(overrides: object, expectedMessage: string) {
  expect(() => validateOverrides(overrides)).toThrow(`content/kanji/映.yaml: ${expectedMessage}`);
}

describe('entry file', () => {
  test('accepts a valid entry', () => {
    expect(() => validateOverrides({})).not.toThrow();
  });

  test('names a missing file', () => {
    expect(() => buildKnowledge({ id: '一', strokeCount: 1 })).toThrow(
      'content/kanji/一.yaml: document: file not found',
    );
  });

  test('names the line of a YAML syntax error', () => {
    expect(() => validateYaml('meaning: あ\nmeaning: い')).toThrow(
      /映\.yaml: YAML syntax: .*line 2/,
    );
  });

  test('rejects an empty file', () => {
    expect(() => validateYaml('')).toThrow('content/kanji/映.yaml: document: ');
  });

  test.each(Object.keys(VALID_ENTRY))('names the missing field %s', (field) => {
    expectContentError({ [field]: undefined }, `${field}: `);
  });

  test('names a misspelled field', () => {
    expectContentError({ promptFrase: ON_WORD }, 'promptFrase: Invalid key');
  });

  test('rejects a reading that mixes scripts', () => {
    expectContentError(
      { readings: [{ text: 'エい', stage: 'elementary' }] },
      'readings.0.text: expected a reading such as エイ or うつ.る, received "エい"',
    );
  });
});

describe('usages', () => {
  test.each([
    '映画[えいが]',
    '映[えい]画',
    '映[エイ]画[が]',
    '映[えい画[が]',
    '映[]る',
    '映［うつ］る',
  ])('rejects the malformed furigana %s', (markup) => {
    expectContentError(
      appendUsage(markup),
      `usages.2: expected furigana markup such as 映[うつ]る, received "${markup}"`,
    );
  });

  test('rejects fewer than 2 words', () => {
    expectContentError(
      { usages: [ON_WORD] },
      'usages: Invalid length: Expected >=2 but received 1',
    );
  });

  test('rejects more than 4 words', () => {
    expectContentError(
      { usages: Array(5).fill(ON_WORD) },
      'usages: Invalid length: Expected <=4 but received 5',
    );
  });

  test('rejects a word of 6 characters', () => {
    expectContentError(
      appendUsage('映[うつ]っています'),
      'usages.2: expected at most 5 characters',
    );
  });

  test('rejects a word without the kanji', () => {
    expectContentError(appendUsage('写[うつ]る'), 'usages.2: "写る" (うつる) does not contain 映');
  });

  test('rejects furigana that is not a listed reading', () => {
    expectContentError(
      appendUsage('上[じょう]映[えん]'),
      'usages.2: "上映" (じょうえん) uses no listed reading of 映',
    );
  });

  test('rejects a duplicate word', () => {
    expectContentError(appendUsage(ON_WORD), 'usages.2: "映画" (えいが) is a duplicate');
  });

  test('rejects a kanji outside grades 1-6', () => {
    expectContentError(appendUsage('映[えい]倫[りん]'), 'usages.2: 倫 is outside grades 1-6');
  });

  test('names an elementary reading that no word uses', () => {
    expectContentError(
      { usages: [ON_WORD, '上[じょう]映[えい]'] },
      'usages: no word uses the elementary reading うつ',
    );
  });
});

describe('Step 3 prompt', () => {
  test('rejects a junior-high reading', () => {
    expectContentError(
      { usages: ['映[は]える', ON_WORD, KUN_WORD] },
      'usages.0: prompt "映える" (はえる) uses no elementary reading',
    );
  });

  test('rejects a phrase without the first usage', () => {
    expectContentError(
      { promptPhrase: '鏡[かがみ]に映[うつ]る' },
      'promptPhrase: does not contain the first usage "映画" (えいが)',
    );
  });

  test('rejects a phrase that changes the furigana of the first usage', () => {
    expectContentError(
      { promptPhrase: '映[えい]画[か]を見[み]る' },
      'promptPhrase: does not contain the first usage "映画" (えいが)',
    );
  });

  test('rejects a phrase that repeats its answer', () => {
    expectContentError(
      { promptPhrase: '映[えい]画[が]を映[うつ]す' },
      'promptPhrase: prompt "映画を映す" (えいがをうつす) contains its answer 映 more than once',
    );
  });

  test('rejects a phrase with a kanji outside grades 1-6', () => {
    expectContentError(
      { promptPhrase: '映[えい]画[が]を撮[と]る' },
      'promptPhrase: 撮 is outside grades 1-6',
    );
  });

  test('rejects a phrase of 9 characters', () => {
    expectContentError(
      { promptPhrase: 'みんなで映[えい]画[が]をみる' },
      'promptPhrase: expected at most 8 characters',
    );
  });
});

describe('prose', () => {
  test('rejects an origin of 24 characters', () => {
    expectContentError(
      { origin: 'あ'.repeat(24) },
      'origin: Invalid length: Expected >=25 but received 24',
    );
  });

  test.each(['meaning', 'origin', 'writingHint'] as const)(
    'rejects another grade-6 kanji without its reading in %s',
    (field) => {
      expectContentError(
        { [field]: `${VALID_ENTRY[field]}姿` },
        `${field}: 姿 is outside grades 1-5`,
      );
    },
  );

  test('rejects another grade-6 kanji in a component label', () => {
    expectContentError(
      { components: [createComponent(1, 9, '姿')] },
      'components.0.label: 姿 is outside grades 1-5',
    );
  });

  test.each(['姿（すがた）', '姿勢（しせい）', '亥（ガイ→コク）', '人々'])(
    'accepts %s',
    (meaning) => {
      expect(() => validateOverrides({ meaning })).not.toThrow();
    },
  );
});

describe('stroke references', () => {
  test('rejects a range beyond the stroke count', () => {
    expectContentError(
      { components: [createComponent(1, 4), createComponent(5, 10)] },
      'components.1.strokeRanges: stroke 10 exceeds strokeCount 9',
    );
  });

  test('rejects a descending range', () => {
    expectContentError(
      { components: [createComponent(9, 1)] },
      'components.0.strokeRanges.0: expected an ascending range',
    );
  });

  test('rejects overlapping components', () => {
    expectContentError(
      { components: [createComponent(1, 5), createComponent(5, 9)] },
      'components: stroke 5 is in 2 ranges, expected 1',
    );
  });

  test('rejects a stroke that is in no component', () => {
    expectContentError(
      { components: [createComponent(1, 8)] },
      'components: stroke 9 is in 0 ranges, expected 1',
    );
  });

  test.each(['10画目は点だよ。', '１０画目は点だよ。'])(
    'rejects the stroke index beyond the stroke count in %s',
    (writingHint) => {
      expectContentError({ writingHint }, 'writingHint: "10画" exceeds strokeCount 9');
    },
  );

  test('rejects a wrong total stroke count in the hint', () => {
    expectContentError(
      { writingHint: '全部で8画だよ。' },
      'writingHint: "全部で8画" differs from strokeCount 9',
    );
  });
});
