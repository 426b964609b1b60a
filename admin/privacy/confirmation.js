import { createInterface } from 'node:readline';

/** Resolves when the operator types "yes". Any other answer, or the end of the input, throws. */
export async function requireConfirmation() {
  process.stdout.write('This cannot be undone. Type "yes" to continue: ');
  const lines = createInterface({ input: process.stdin });
  const { value: answer = '' } = await lines[Symbol.asyncIterator]().next();
  lines.close();
  if (answer.trim().toLowerCase() !== 'yes') {
    throw new Error('Not confirmed; nothing was erased');
  }
}
