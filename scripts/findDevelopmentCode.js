import path from 'node:path';
import { ROOT_DIRECTORY } from './reactNativeCli';

const DEVELOPMENT_DIRECTORIES = ['benchmark', 'dev', 'test'];

// Emulator projects are named `demo-*`, and test logins look like first.last@example.fr.
const FORBIDDEN_PATTERNS = {
  'emulator address':
    /\b(localhost|127\.0\.0\.1|10\.0\.2\.2|demo-[a-z]+|connect\w+Emulator)\b/,
  'test login': /\w+\.\w+@example\.\w+|jalon-demo/,
};

function findInModule(modulePath, content) {
  const [topDirectory] = modulePath.split(path.sep);
  if (DEVELOPMENT_DIRECTORIES.includes(topDirectory)) {
    return [`${modulePath}: development module`];
  }
  // React Native and Firebase name localhost in code of their own.
  if (topDirectory === 'node_modules') {
    return [];
  }
  return Object.entries(FORBIDDEN_PATTERNS)
    .filter(([, pattern]) => pattern.test(content))
    .map(
      ([type, pattern]) =>
        `${modulePath}: ${type} ${content.match(pattern)[0]}`,
    );
}

/** Lists what a release must not contain, given the source map of its bundle. */
export function findDevelopmentCode({ sources, sourcesContent }) {
  return sources.flatMap((sourcePath, index) =>
    findInModule(
      path.relative(ROOT_DIRECTORY, sourcePath),
      sourcesContent[index],
    ),
  );
}
