export const GROUND_COLOR = '#E9EFDD';

const ROAD_CLASSES = {
  track: {
    widthM: 5,
    minWidth: 1,
    minZoom: 12,
    color: '#FBFAF5',
    casing: '#DAD8C8',
  },
  residential: {
    widthM: 11,
    minWidth: 1,
    minZoom: 13,
    color: '#FFFFFF',
    casing: '#DAD7CE',
  },
  tertiary: {
    widthM: 13,
    minWidth: 1.5,
    minZoom: 12,
    color: '#FFFFFF',
    casing: '#D2CEC4',
  },
  secondary: {
    widthM: 14,
    minWidth: 2,
    minZoom: 11,
    color: '#FFF4CF',
    casing: '#E6D5A0',
  },
  primary: {
    widthM: 16,
    minWidth: 2.5,
    minZoom: 11,
    color: '#FFE6A3',
    casing: '#E5C374',
  },
};

const roadEntries = Object.entries(ROAD_CLASSES);

/**
 * Paint rules, bottom first. A stroke is `widthM` metres wide but at least `minWidth` points,
 * plus `extraWidth` points. `dash` is in points.
 */
export const PAINT_RULES = [
  { layer: 'meadow', fill: '#E2EDD3', minZoom: 14 },
  { layer: 'cereal', fill: '#F0F0DA', minZoom: 14 },
  { layer: 'fallow', stroke: '#DFE7CF', minWidth: 0.6, minZoom: 14 },
  { layer: 'wood', fill: '#CFE5C0', minZoom: 10 },
  { layer: 'urbanArea', fill: '#F1EFE9', stroke: '#F1EFE9', widthM: 30 },
  { layer: 'plaza', fill: '#F6EEDD', minZoom: 14 },
  { layer: 'park', fill: '#CFE8C6', minZoom: 12 },
  { layer: 'lawn', fill: '#D9ECCF', minZoom: 12 },
  {
    layer: 'pitch',
    fill: '#B9DFB6',
    stroke: '#F3FAF0',
    widthM: 1.2,
    minZoom: 14,
  },
  { layer: 'river', stroke: '#D6EACB', widthM: 112, minZoom: 12 },
  { layer: 'footpath', stroke: '#F3F5E7', widthM: 3, minZoom: 15 },
  {
    layer: 'river',
    stroke: '#A3CBE8',
    widthM: 58,
    extraWidth: 1.5,
    minZoom: 14,
  },
  { layer: 'river', stroke: '#B4D7F0', widthM: 58, minWidth: 2, minZoom: 10 },
  {
    layer: 'pond',
    fill: '#B4D7F0',
    stroke: '#A3CBE8',
    minWidth: 0.75,
    minZoom: 14,
  },
  { layer: 'tree', stroke: '#B9DCAE', widthM: 10, minZoom: 16 },
  { layer: 'house', fill: '#E2DFD6', minZoom: 14 },
  { layer: 'house', stroke: '#D5D1C6', minWidth: 0.5, minZoom: 16 },
  {
    layer: 'publicBuilding',
    fill: '#E3D6C1',
    stroke: '#D2C2A8',
    minWidth: 0.6,
    minZoom: 14,
  },
  ...roadEntries.map(([layer, { casing, ...road }]) => ({
    ...road,
    layer,
    stroke: casing,
    extraWidth: 1.2,
  })),
  ...roadEntries.map(([layer, { color, ...road }]) => ({
    ...road,
    layer,
    stroke: color,
  })),
  {
    layer: 'railway',
    stroke: '#AEB2BA',
    widthM: 4.5,
    minWidth: 1,
    minZoom: 11,
  },
  {
    layer: 'railway',
    stroke: '#FFFFFF',
    widthM: 2.4,
    dash: [7, 7],
    minZoom: 15,
  },
  { layer: 'oneWayArrow', stroke: '#AEB4BE', widthM: 1, minZoom: 17 },
];

/** Label sizes are in points. */
export const LABEL_STYLES = {
  town: {
    size: 16,
    font: 'Inter-SemiBold',
    color: '#39434F',
    minZoom: 0,
    maxZoom: 14,
  },
  district: {
    size: 10,
    font: 'Inter-SemiBold',
    color: '#76808E',
    minZoom: 15,
    maxZoom: 15,
  },
  river: {
    size: 11,
    font: 'Inter-Medium',
    color: '#3C74A3',
    halo: '#B4D7F0',
    minZoom: 15,
  },
  park: {
    size: 10,
    font: 'Inter-Medium',
    color: '#3F7743',
    halo: '#E4F2DE',
    minZoom: 16,
  },
  plaza: { size: 10, font: 'Inter-Medium', color: '#7C6540', minZoom: 16 },
  mainRoad: {
    size: 10,
    font: 'Inter-Medium',
    color: '#6B5A2E',
    halo: '#FFF6DA',
    minZoom: 15,
  },
  street: { size: 9.5, font: 'Inter-Medium', color: '#66707E', minZoom: 16 },
  limitSign: {
    size: 7,
    font: 'Inter-SemiBold',
    color: '#121820',
    ring: '#D5382C',
    minZoom: 16,
  },
};
