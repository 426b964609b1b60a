import merge from 'lodash/merge';
// The output of `npx valhalla build_config`, without its default paths and with logging off.
// `use_admin_db` is false: an extract without country borders would get left-hand traffic.
import baseConfig from './valhalla.json';

export function createValhallaConfig(dataDirectory, overrides) {
  return merge(
    {},
    baseConfig,
    { mjolnir: { tile_dir: dataDirectory } },
    overrides,
  );
}
