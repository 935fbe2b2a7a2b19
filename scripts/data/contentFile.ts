import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseDocument } from 'yaml';
import type { z } from 'zod';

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
  schema: z.ZodType<Content>,
): Content {
  const yamlDocument = parseDocument(yamlText);
  const [syntaxError] = yamlDocument.errors;
  if (syntaxError) throw new ContentError(fileName, 'YAML syntax', syntaxError.message);

  const result = schema.safeParse(yamlDocument.toJS());
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new ContentError(fileName, issue.path.join('.') || 'document', issue.message);
}

/** Reads a YAML file. `fileName` is relative to `content/`. */
export function readContentFile<Content>(fileName: string, schema: z.ZodType<Content>): Content {
  const filePath = path.join(CONTENT_DIRECTORY, fileName);
  if (!existsSync(filePath)) throw new ContentError(fileName, 'document', 'file not found');
  return parseContent(fileName, readFileSync(filePath, 'utf8'), schema);
}
