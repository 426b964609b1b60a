import { createLoopPath, parsePath } from './townGrid';

// The river runs between rows -2 and -1, and the railway between rows 4 and 5.

const PRIMARY = { highway: 'primary', maxspeed: 50 };
const SECONDARY = { highway: 'secondary', maxspeed: 50 };
const TERTIARY = { highway: 'tertiary', maxspeed: 50 };
const ONE_WAY = { oneway: 'yes' };
const BRIDGE = { bridge: 'yes' };

export const ROUNDABOUT_CENTER = [0, 2];

/** `tags` are OpenStreetMap tags. A one-way street runs in the direction of its path. */
function createStreet(name, pathText, tags) {
  return {
    path: parsePath(pathText),
    tags: { name, highway: 'residential', maxspeed: 30, ...tags },
  };
}

const ROUNDABOUT = {
  path: createLoopPath(ROUNDABOUT_CENTER, () => 0.2),
  tags: { ...PRIMARY, junction: 'roundabout' },
};

const MAIN_ROADS = [
  ['Avenue Jean Jaurès', '-11,2 -1,2 -0.2,2', PRIMARY],
  ['Avenue de la Liberté', '0.2,2 1,2 11,2', PRIMARY],
  ['Avenue de Paris', '0,2.2 0,3 0,10', PRIMARY],
  ['Avenue de la République', '0,-1 0,1 0,1.8', PRIMARY],
  ['Pont Neuf', '0,-2 0,-1', { ...PRIMARY, ...BRIDGE }],
  ['Avenue du Berry', '0,-10 0,-2', PRIMARY],
  ['Boulevard des Coteaux', '-8,4 -5,7 5,7 8,4', SECONDARY],
  ['Boulevard du Levant', '8,4 8,-4', SECONDARY],
  ['Boulevard du Midi', '8,-4 5,-7 -5,-7 -8,-4', SECONDARY],
  ['Boulevard des Remparts', '-8,-4 -8,4', SECONDARY],
];

const NORTH_STREETS = [
  ['Rue des Vignes', '-6,6 0,6'],
  ['Rue Bellevue', '1.5,6 6,6'],
  ['Rue des Cheminots', '-7,5 7,5'],
  ['Rue des Acacias', '-2.5,5 -2.5,7'],
  ['Rue du Pressoir', '-1.25,5 -1.25,6'],
  ['Rue Ampère', '1.5,5 1.5,7'],
  ['Rue des Alouettes', '2.75,5 2.75,6'],
  ['Rue du Viaduc', '4,5 4,7', TERTIARY],
  ['Rue du Viaduc', '4,4 4,5', { ...TERTIARY, maxheight: 3.2 }],
  ['Rue Gambetta', '-4,4 -4,7', TERTIARY],
];

const CENTER_STREETS = [
  ['Rue de la Gare', '-8,4 8,4', TERTIARY],
  ['Rue Pasteur', '-8,3 -7,3'],
  ['Rue Pasteur', '-7,3 -6,3', { maxweight: 3.5 }],
  ['Rue Pasteur', '-6,3 -1,3'],
  ['Rue des Écoles', '1,3 7,3'],
  ['Rue Molière', '-5,1 5,1'],
  ['Rue du Marché', '-8,0 3,0'],
  ['Rue des Peupliers', '4,0 8,0'],
  ['Quai des Tanneurs', '-8,-1 0,-1'],
  ['Quai de la Marine', '0,-1 8,-1'],
  ['Rue des Ursulines', '-7,-1 -7,3'],
  ['Rue Racine', '-6,2 -6,4'],
  ['Rue du Puits', '-6,-1 -6,0'],
  ['Rue du Château', '-5,-1 -5,3'],
  ['Rue Gambetta', '-4,-1 -4,4', TERTIARY],
  ['Rue des Halles', '-3,-1 -3,2', ONE_WAY],
  ['Rue Lamartine', '-2.5,2 -2.5,4'],
  ['Rue Saint-Martin', '-2,2 -2,-1', ONE_WAY],
  ['Rue Voltaire', '-1,0 -1,4'],
  ['Rue de la Poste', '1,-1 1,4', ONE_WAY],
  ['Rue des Carmes', '2,2 2,-1', ONE_WAY],
  ['Rue Diderot', '2.5,2 2.5,4'],
  ['Rue du Théâtre', '3,-1 3,1'],
  ['Rue Carnot', '4,-1 4,4', TERTIARY],
  ['Rue Colette', '5,0 5,3'],
  ['Rue Jules Ferry', '5,0 7,2 7,4'],
  ['Rue Buffon', '5.75,3 5.75,4'],
  ['Rue du Port', '6.5,-1 6.5,0'],
];

const SOUTH_STREETS = [
  ['Vieux Pont', '-4,-2 -4,-1', { ...TERTIARY, ...BRIDGE, maxweight: 7.5 }],
  ['Pont Carnot', '4,-2 4,-1', { ...TERTIARY, ...BRIDGE }],
  ['Quai des Lavandières', '-8,-2 0,-2'],
  ['Quai Saint-Nicolas', '0,-2 8,-2'],
  ['Rue des Forges', '-6.5,-3 4,-3'],
  ['Rue Victor Hugo', '-8,-4 8,-4', TERTIARY],
  ['Rue des Lilas', '-7,-5 -2.75,-5'],
  ['Rue George Sand', '0,-5 7,-5'],
  ['Rue des Jardins', '-6,-6 2,-6'],
  ['Rue des Saules', '-6.5,-4 -6.5,-2'],
  ['Rue Berlioz', '-5.25,-6 -5.25,-3'],
  ['Rue du Faubourg', '-4,-7 -4,-2', TERTIARY],
  ['Rue des Tilleuls', '-2.75,-7 -2.75,-2'],
  ['Rue des Potiers', '-1.5,-4 -1.5,-2'],
  ['Rue Lavoisier', '1,-2 1,-4', ONE_WAY],
  ['Rue Jules Verne', '2,-7 2,-3'],
  ['Rue du Lavoir', '2.75,-3 2.75,-2'],
  ['Rue Émile Zola', '4,-7 4,-2', TERTIARY],
  ['Rue des Meuniers', '5.25,-5 5.25,-2'],
  // A dead end behind a low archway.
  ['Cour du Moulin', '6.5,-4 6.5,-3.75', { maxheight: 2.6 }],
  ['Cour du Moulin', '6.5,-3.75 6.5,-2.8'],
];

export const STREETS = [
  ROUNDABOUT,
  ...[MAIN_ROADS, NORTH_STREETS, CENTER_STREETS, SOUTH_STREETS]
    .flat()
    .map(definition => createStreet(...definition)),
];
