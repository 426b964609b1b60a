import { getPosition, subdividePath } from './townGrid';
import { STREETS } from './townStreets';

/** Returns the streets as an OpenStreetMap XML document. */
export function formatTownOsm() {
  const nodeIds = new Map();

  function getNodeId(gridPoint) {
    const { lat, lon } = getPosition(gridPoint);
    const attributes = `lat="${lat}" lon="${lon}"`;
    if (!nodeIds.has(attributes)) {
      nodeIds.set(attributes, nodeIds.size + 1);
    }
    return nodeIds.get(attributes);
  }

  const wayLines = STREETS.flatMap(({ path, tags }, index) => [
    `<way id="${index + 1}" version="1">`,
    ...subdividePath(path).map(point => `<nd ref="${getNodeId(point)}"/>`),
    ...Object.entries(tags).map(
      ([key, value]) => `<tag k="${key}" v="${value}"/>`,
    ),
    '</way>',
  ]);
  const nodeLines = [...nodeIds].map(
    ([attributes, id]) => `<node id="${id}" version="1" ${attributes}/>`,
  );
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<osm version="0.6">',
    ...nodeLines,
    ...wayLines,
    '</osm>',
  ].join('\n');
}
