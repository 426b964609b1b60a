// Valhalla's manoeuvre type numbers. Those not listed continue straight on.
const VALHALLA_TYPES = {
  depart: [1, 2, 3],
  arrive: [4, 5, 6],
  slightRight: [9],
  right: [10],
  sharpRight: [11],
  uTurn: [12, 13],
  sharpLeft: [14],
  left: [15],
  slightLeft: [16],
  keepRight: [18, 20, 23],
  keepLeft: [19, 21, 24],
  merge: [25, 37, 38],
  roundabout: [26],
  roundaboutExit: [27],
  ferry: [28],
};

const TYPES_BY_NUMBER = new Map(
  Object.entries(VALHALLA_TYPES).flatMap(([type, numbers]) =>
    numbers.map(number => [number, type]),
  ),
);

/** Valhalla's French uses the masculine ordinal for an exit. */
function correctGrammar(text) {
  return text?.replaceAll('la 1er sortie', 'la 1re sortie') ?? null;
}

export function convertManeuver(maneuver) {
  return {
    type: TYPES_BY_NUMBER.get(maneuver.type) ?? 'straight',
    instruction: correctGrammar(maneuver.instruction),
    spokenAlert: correctGrammar(maneuver.verbal_transition_alert_instruction),
    spokenInstruction: correctGrammar(
      maneuver.verbal_pre_transition_instruction ?? maneuver.instruction,
    ),
    shapeIndex: maneuver.begin_shape_index,
    distanceM: Math.round(maneuver.length * 1000),
    durationS: Math.round(maneuver.time),
  };
}
