import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { DEFAULT_SETTINGS } from '../../constants/defaultSettings';
import { reverseStroke } from '../../dev/handwriting/injectMistakes';
import { traceKanji } from '../../dev/handwriting/traceKanji';
import { loadModel } from '../../scripts/grading/loadModel';
import { PROJECT_ROOT } from '../../scripts/projectPaths';

function createLine(kanjiId, overrides = {}) {
  const strokes = traceKanji(loadModel(kanjiId));
  return JSON.stringify({
    id: kanjiId,
    kanjiId,
    step: 3,
    settings: DEFAULT_SETTINGS,
    strokes,
    ...overrides,
  });
}

function runGradeCommand(fileContent) {
  const directory = mkdtempSync(path.join(tmpdir(), 'grade-'));
  const filePath = path.join(directory, 'attempts.jsonl');
  writeFileSync(filePath, fileContent);
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'scripts/grade.ts', filePath],
    { cwd: PROJECT_ROOT, encoding: 'utf8' },
  );
  rmSync(directory, { recursive: true });
  return {
    status,
    stderr,
    verdicts: stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  };
}

describe('a valid file', () => {
  const reversedStrokes = reverseStroke(traceKanji(loadModel('干')), 2);
  const lines = [
    createLine('宇'),
    createLine('干', { strokes: reversedStrokes }),
    createLine('森'),
  ];
  const expectedOutput = {
    status: 0,
    stderr: '',
    verdicts: [
      { id: '宇', result: 'pass', errors: [] },
      { id: '干', result: 'fail', errors: [{ strokeIndex: 2, kind: 'direction' }] },
      { id: '森', result: 'pass', errors: [] },
    ],
  };

  test('prints one verdict per line, also for a kanji outside grade 6', () => {
    expect(runGradeCommand(lines.join('\n'))).toEqual(expectedOutput);
  });

  test('prints the same with a byte order mark, CRLF and blank lines', () => {
    expect(runGradeCommand(`\uFEFF${lines.join('\r\n\r\n')}\r\n`)).toEqual(expectedOutput);
  });
});

describe('a file with malformed lines', () => {
  const sample = { t: 0, x: 0, y: 0 };
  const malformedLines = [
    ['line 1: invalid JSON', '{"id":'],
    ['line 2: step:', createLine('干', { step: 4 })],
    ['line 3: kanjiId:', createLine('干', { kanjiId: '宇宙' })],
    ['line 4: strokes.0.0.x:', createLine('干', { strokes: [[{ ...sample, x: '1' }]] })],
    ['line 5: strokes: Invalid length', createLine('干', { strokes: Array(61).fill([sample]) })],
    [
      'line 6: strokes.0: Invalid length',
      createLine('干', { strokes: [Array(2001).fill(sample)] }),
    ],
  ];
  let output;

  beforeAll(() => {
    output = runGradeCommand(
      [...malformedLines.map(([, line]) => line), createLine('宇')].join('\n'),
    );
  });

  test.each(malformedLines)('reports "%s"', (expectedMessage) => {
    expect(output.stderr).toContain(expectedMessage);
  });

  test('exits with status 1', () => {
    expect(output.status).toBe(1);
  });

  test('still grades the valid lines', () => {
    expect(output.verdicts).toEqual([{ id: '宇', result: 'pass', errors: [] }]);
  });
});
