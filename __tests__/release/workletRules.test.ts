import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { listSourceFiles } from '../../scripts/release/listSourceFiles';
import { findWorkletViolations } from '../../scripts/release/workletRules';

const HELPERS_SOURCE = `
  export function plainHelper() {}
  export function workletHelper() { 'worklet'; }
`;

let directory;

beforeAll(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'fudebana-worklets-'));
});

afterAll(() => rmSync(directory, { recursive: true }));

function findViolationsIn(source) {
  const helpersPath = path.join(directory, 'helpers.ts');
  const sourcePath = path.join(directory, 'source.ts');
  writeFileSync(helpersPath, HELPERS_SOURCE);
  writeFileSync(sourcePath, `import { plainHelper, workletHelper } from './helpers'; ${source}`);
  return findWorkletViolations([helpersPath, sourcePath]);
}

test("the app's worklets violate no rule", () => {
  const filePaths = ['app', 'components', 'constants', 'hooks', 'lib', 'types'].flatMap(
    listSourceFiles,
  );

  expect(findWorkletViolations(filePaths)).toEqual([]);
});

test.each([
  ['useDerivedValue(() => plainHelper());', 'plainHelper is called'],
  ['pan.onTouchesMove((event) => event.allTouches.map(plainHelper));', 'plainHelper is called'],
  ['function fadeOut(onEnd) { withTiming(0, {}, () => onEnd()); }', 'onEnd is called'],
  [
    "import { getStroke } from 'perfect-freehand'; useDerivedValue(() => getStroke([]));",
    'getStroke is called',
  ],
  [
    "const WIDTH = 4; function getWidth(width = WIDTH) { 'worklet'; }",
    'WIDTH is a default argument',
  ],
  ["function getWidth() { 'worklet'; return WIDTH; } const WIDTH = 4;", 'WIDTH is captured before'],
])('reports %s', (source, expectedMessage) => {
  expect(findViolationsIn(source)).toEqual([expect.stringContaining(expectedMessage)]);
});

test.each([
  'useDerivedValue(() => workletHelper());',
  'pan.onEnd(() => scheduleOnRN(plainHelper));',
  'useEffect(() => plainHelper());',
])('accepts %s', (source) => {
  expect(findViolationsIn(source)).toEqual([]);
});
