import { readFileSync } from 'node:fs';
import {
  createSourceFile,
  isJsxText,
  isStringLiteral,
  isTemplateLiteralToken,
  type Node,
  ScriptTarget,
} from 'typescript';

import { listSourceFiles } from '../listSourceFiles';

/** `constants` holds the strings; `components` adds separators such as ・. */
const SOURCE_DIRECTORIES = ['constants', 'components'];

/** Returns the text of every string literal that the interface can display, without comments. */
export function readInterfaceText(): string {
  return SOURCE_DIRECTORIES.flatMap(listSourceFiles)
    .map((filePath) =>
      createSourceFile(filePath, readFileSync(filePath, 'utf8'), ScriptTarget.Latest),
    )
    .map(getLiteralText)
    .join('');
}

function getLiteralText(node: Node): string {
  if (isStringLiteral(node) || isTemplateLiteralToken(node) || isJsxText(node)) return node.text;
  let text = '';
  node.forEachChild((child) => {
    text += getLiteralText(child);
  });
  return text;
}
