import { readdirSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../package.json';
import reactNativeConfig from '../react-native.config';
import { PLATFORMS, ROOT_DIRECTORY, runReactNativeCli } from './reactNativeCli';

function hasNativeCode(packageName) {
  return readdirSync(
    path.join(ROOT_DIRECTORY, 'node_modules', packageName),
  ).some(fileName => fileName.endsWith('.podspec'));
}

/** Lists the libraries with native code that react-native.config.js keeps on `platform`. */
function listNativeLibraries(platform) {
  return Object.keys(dependencies).filter(
    packageName =>
      packageName !== 'react-native' &&
      hasNativeCode(packageName) &&
      reactNativeConfig.dependencies[packageName]?.platforms[platform] !== null,
  );
}

export async function checkAutolinking() {
  const { stdout } = await runReactNativeCli('config');
  const linkedLibraries = JSON.parse(stdout).dependencies;
  for (const platform of PLATFORMS) {
    const unlinkedNames = listNativeLibraries(platform).filter(
      packageName => !linkedLibraries[packageName]?.platforms[platform],
    );
    if (unlinkedNames.length > 0) {
      throw new Error(
        `Native libraries are not autolinked: platform=${platform}, packages=${unlinkedNames}`,
      );
    }
  }
}

/** Generates the native bindings of every library, which fails on a specification it cannot parse. */
export async function checkCodegen() {
  await runReactNativeCli('codegen', {
    outputPath: path.join(ROOT_DIRECTORY, 'build', 'codegen'),
  });
}
