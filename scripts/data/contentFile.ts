import { readFileSync } from 'node:fs';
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

/** Reads a YAML file. `fileName` is relative to `content/`. */
export function readContentFile<Content>(fileName: string, schema: z.ZodType<Content>): Content {
  const yamlDocument = parseDocument(readFileSync(path.join(CONTENT_DIRECTORY, fileName), 'utf8'));
  const [syntaxError] = yamlDocument.errors;
  if (syntaxError) throw new ContentError(fileName, 'YAML syntax', syntaxError.message);

  const result = schema.safeParse(yamlDocument.toJS());
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new ContentError(fileName, issue.path.join('.'), issue.message);
}
