import { readFileSync } from 'node:fs';
import path from 'node:path';
import {
  createSourceFile,
  isJsxText,
  isStringLiteral,
  isTemplateLiteralToken,
  type Node,
  ScriptTarget,
} from 'typescript';

import { PROJECT_ROOT } from '../projectPaths';

const STRINGS_PATH = path.join(PROJECT_ROOT, 'constants/strings.ts');

/** Returns the text of every string literal that the interface can display, without comments. */
export function readInterfaceText(): string {
  const source = readFileSync(STRINGS_PATH, 'utf8');
  return getLiteralText(createSourceFile(STRINGS_PATH, source, ScriptTarget.Latest));
}

function getLiteralText(node: Node): string {
  if (isStringLiteral(node) || isTemplateLiteralToken(node) || isJsxText(node)) return node.text;
  let text = '';
  node.forEachChild((child) => {
    text += getLiteralText(child);
  });
  return text;
}
