import { createLoopPath, parsePath } from './townGrid';
import { ROUNDABOUT_CENTER } from './townStreets';

// What the map shows besides the routable streets. Coordinates are grid points.

export const RIVER_PATH = parsePath('-400,-1.5 400,-1.5');
export const RAILWAY_PATH = parsePath('-300,90 -12,4.5 12,4.5 300,120');

export const COUNTRY_ROAD_PATHS = [
  '-11,2 -14,2 -300,30',
  '11,2 14,2 300,50',
  '0,10 0,300',
  '0,-10 0,-300',
].map(parsePath);

export const FARM_TRACK_PATHS = [
  '-5,7 -6,10 -12,16 -12,40 -60,80',
  '5,7 6,10 14,14 20,40 70,90',
  '8,-4 12,-6 18,-6 40,-30 90,-50',
  '-5,-7 -6,-10 -14,-14 -24,-40 -70,-80',
].map(parsePath);

export const URBAN_AREA_PATH = parsePath(
  '-8.5,4.2 -5.2,7.5 5.2,7.5 8.5,4.2 8.5,-4.2 5.2,-7.5 -5.2,-7.5 -8.5,-4.2 -8.5,4.2',
);

/** `bounds` is `[west, south, east, north]`. No house is generated inside. */
export const OPEN_SPACES = [
  { name: 'Parc du Château', layer: 'park', bounds: [-7, 0, -5, 2] },
  { name: 'Jardin des Plantes', layer: 'park', bounds: [-2.75, -6, 0, -4] },
  { name: 'Square Colette', layer: 'park', bounds: [4, 1, 5, 2] },
  { name: 'Parc Bellevue', layer: 'park', bounds: [0, 5, 1.5, 7] },
  { name: 'Square des Carmes', layer: 'park', bounds: [1, -1, 2, 0] },
  { name: 'Square Pasteur', layer: 'park', bounds: [-4, 3, -2.5, 4] },
  { name: 'Stade municipal', layer: 'lawn', bounds: [2, -7, 4, -5] },
  { name: 'Les Halles', layer: 'plaza', bounds: [-3, 0, -2, 1] },
  { name: 'Hôtel de Ville', layer: 'plaza', bounds: [-1, 0, 0, 1] },
  { name: 'Lycée Diderot', layer: 'plaza', bounds: [2.5, 2, 4, 3] },
  { name: 'Gare de Valmont', layer: 'plaza', bounds: [-2.4, 4, -0.6, 4.44] },
];

export const PUBLIC_BUILDING_PATHS = [
  '-2.75,0.28 -2.25,0.28 -2.25,0.72 -2.75,0.72',
  '-0.8,0.25 -0.3,0.25 -0.3,0.38 -0.58,0.38 -0.58,0.62 -0.3,0.62 -0.3,0.75 -0.8,0.75',
  '2.7,2.22 2.88,2.22 2.88,2.64 3.62,2.64 3.62,2.22 3.8,2.22 3.8,2.82 2.7,2.82',
  '-2.1,4.2 -1.7,4.2 -1.7,4.14 -1.3,4.14 -1.3,4.2 -0.9,4.2 -0.9,4.38 -2.1,4.38',
].map(parsePath);

export const PITCH_PATHS = [
  '2.55,-6.3 3,-6.3 3,-5.7 2.55,-5.7 2.55,-6.3',
  '3,-6.3 3.45,-6.3 3.45,-5.7 3,-5.7 3,-6.3',
].map(parsePath);

export const POND_CENTERS = [
  [-6, 0.62],
  [-1.05, -5.35],
];

export const ROUNDABOUT_ISLAND_PATH = createLoopPath(
  ROUNDABOUT_CENTER,
  () => 0.2,
);

export const DISTRICTS = [
  { name: 'VIEILLE VILLE', gridPoint: [-3, 0.5] },
  { name: 'LES COTEAUX', gridPoint: [-2.5, 5.6] },
  { name: 'LE PORT', gridPoint: [5.5, 0.4] },
  { name: 'LE FAUBOURG', gridPoint: [-4.4, -3.6] },
  { name: 'SAINT-NICOLAS', gridPoint: [4, -3.5] },
];
