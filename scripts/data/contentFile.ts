import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import { parseDocument } from 'yaml';

import { CONTENT_DIRECTORY } from '../projectPaths';

/** Invalid authored content. The message names the file and the field. */
export class ContentError extends Error {
  constructor(fileName: string, field: string, reason: string) {
    super(`content/${fileName}: ${field}: ${reason}`);
  }
}

/** Parses and validates YAML text. `fileName` appears in error messages only. */
export function parseContent<Content>(
  fileName: string,
  yamlText: string,
  schema: v.GenericSchema<unknown, Content>,
): Content {
  const yamlDocument = parseDocument(yamlText);
  const [syntaxError] = yamlDocument.errors;
  if (syntaxError) throw new ContentError(fileName, 'YAML syntax', syntaxError.message);

  const result = v.safeParse(schema, yamlDocument.toJS());
  if (result.success) return result.output;
  const [issue] = result.issues;
  throw new ContentError(fileName, v.getDotPath(issue) ?? 'document', issue.message);
}

/** Reads a YAML file. `fileName` is relative to `content/`. */
export function readContentFile<Content>(
  fileName: string,
  schema: v.GenericSchema<unknown, Content>,
): Content {
  const filePath = path.join(CONTENT_DIRECTORY, fileName);
  if (!existsSync(filePath)) throw new ContentError(fileName, 'document', 'file not found');
  return parseContent(fileName, readFileSync(filePath, 'utf8'), schema);
}
