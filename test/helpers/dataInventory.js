import { readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../../dev/backend/localEnvironment';

const TABLE_ROW_PATTERN = /^\| `(\w+)` \|([^|]+)\|/gm;
const CODE_SPAN_PATTERN = /`(\w+)`/g;

/** Returns the field names by collection, from the table under `heading` in docs/privacy.md. */
export function readInventory(heading) {
  const text = readFileSync(
    path.join(ROOT_DIRECTORY, 'docs', 'privacy.md'),
    'utf8',
  );
  const section = text
    .split(/^#+ /m)
    .find(candidate => candidate.startsWith(`${heading}\n`));

  const fieldsByName = {};
  for (const [, name, fieldCell] of section.matchAll(TABLE_ROW_PATTERN)) {
    const fields = [...fieldCell.matchAll(CODE_SPAN_PATTERN)].map(
      match => match[1],
    );
    fieldsByName[name] = [...(fieldsByName[name] ?? []), ...fields].sort();
  }
  return fieldsByName;
}
