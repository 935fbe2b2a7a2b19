import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type * as v from 'valibot';
import { parseDocument } from 'yaml';

import { CONTENT_DIRECTORY } from '../projectPaths';

interface StandardSchema<Content> {
  '~standard': { types?: { output: Content } };
}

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
  schema: StandardSchema<Content>,
): Content {
  const yamlDocument = parseDocument(yamlText);
  const [syntaxError] = yamlDocument.errors;
  if (syntaxError) throw new ContentError(fileName, 'YAML syntax', syntaxError.message);

  const { validate } = schema['~standard'] as v.StandardProps<unknown, Content>;
  const result = validate(yamlDocument.toJS()) as Awaited<ReturnType<typeof validate>>;
  if (!result.issues) return result.value;
  const [issue] = result.issues;
  throw new ContentError(
    fileName,
    issue.path?.map((item) => (typeof item === 'object' ? item.key : item)).join('.') || 'document',
    issue.message,
  );
}

/** Reads a YAML file. `fileName` is relative to `content/`. */
export function readContentFile<Content>(
  fileName: string,
  schema: StandardSchema<Content>,
): Content {
  const filePath = path.join(CONTENT_DIRECTORY, fileName);
  if (!existsSync(filePath)) throw new ContentError(fileName, 'document', 'file not found');
  return parseContent(fileName, readFileSync(filePath, 'utf8'), schema);
}
