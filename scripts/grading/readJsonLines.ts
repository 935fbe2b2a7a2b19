import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import * as v from 'valibot';

/** Either a valid record, or a message that names the file, the line and the field. */
type ParsedLine<Value> = { value: Value } | { errorMessage: string };

function parseLine<Value>(
  line: string,
  schema: v.GenericSchema<unknown, Value>,
  location: string,
): ParsedLine<Value> {
  let json: unknown;
  try {
    json = JSON.parse(line);
  } catch (error) {
    return { errorMessage: `${location}: invalid JSON: ${(error as SyntaxError).message}` };
  }
  const result = v.safeParse(schema, json, { abortEarly: true });
  if (result.success) return { value: result.output };
  const [issue] = result.issues;
  return { errorMessage: `${location}: ${v.getDotPath(issue) ?? 'record'}: ${issue.message}` };
}

/** Streams a UTF-8 JSON Lines file. Blank lines, CRLF and a byte order mark are accepted. */
export async function* readJsonLines<Value>(
  filePath: string,
  schema: v.GenericSchema<unknown, Value>,
): AsyncGenerator<ParsedLine<Value>> {
  let lineNumber = 0;
  for await (const line of createInterface({
    input: createReadStream(filePath),
    crlfDelay: Infinity,
  })) {
    lineNumber++;
    // `trim` also removes U+FEFF, the byte order mark.
    const text = line.trim();
    if (text !== '') yield parseLine(text, schema, `${filePath}: line ${lineNumber}`);
  }
}
