import { gradeAttempt } from '../lib/grading/gradeAttempt';
import { attemptSchema } from './grading/attemptSchema';
import { loadModel } from './grading/loadModel';
import { readJsonLines } from './grading/readJsonLines';

function reportFailure(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

/** Prints one verdict per attempt. A malformed line is reported, and the next one is graded. */
async function gradeFile(filePath: string): Promise<void> {
  for await (const line of readJsonLines(filePath, attemptSchema)) {
    if ('errorMessage' in line) {
      reportFailure(line.errorMessage);
      continue;
    }
    const { id, kanjiId, ...attempt } = line.value;
    const verdict = gradeAttempt({ ...attempt, kanji: loadModel(kanjiId) });
    const errors = verdict.errors.map(({ strokeIndex, kind }) => ({ strokeIndex, kind }));
    console.log(JSON.stringify({ id, result: verdict.result, errors }));
  }
}

// A reader such as `head` may close the pipe before the last verdict.
process.stdout.on('error', () => process.exit(1));

const filePaths = process.argv.slice(2);
if (filePaths.length === 1) {
  gradeFile(filePaths[0]).catch((error: Error) => reportFailure(error.message));
} else {
  reportFailure('Usage: npm run -s grade -- FILE');
}
