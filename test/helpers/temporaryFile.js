import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTeardown } from './teardown';

/** Returns the path of a file that the teardown deletes. */
export async function createTemporaryFile(fileName, content) {
  const directory = await mkdtemp(path.join(tmpdir(), 'jalon-'));
  onTeardown(() => rm(directory, { recursive: true }));
  const filePath = path.join(directory, fileName);
  await writeFile(filePath, content);
  return filePath;
}
