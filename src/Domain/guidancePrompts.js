import round from 'lodash/round';

const INSTRUCTION_LEAD_S = 7;
const MIN_INSTRUCTION_DISTANCE_M = 60;
const ROUNDABOUT_EXIT_DISTANCE_M = 20;
const ALERT_LEAD_S = 35;
const MIN_ALERT_DISTANCE_M = 300;
const DEPARTURE_DISTANCE_M = 50;
const MIN_REPORTED_GAP_M = 50;

/** Returns `{ value, unit }`, no more precise than a driver can use. */
export function roundDistance(distanceM) {
  const stepM = distanceM < 300 ? 10 : 50;
  const roundedM = Math.round(distanceM / stepM) * stepM;
  if (roundedM < 1000) {
    return { value: roundedM, unit: 'metres' };
  }
  const decimalCount = distanceM < 10_000 ? 1 : 0;
  return { value: round(distanceM / 1000, decimalCount), unit: 'kilometres' };
}

function getInstructionDistanceM({ type }, speedMPerS) {
  // Any earlier, "Exit the roundabout" would be spoken in front of another exit.
  return type === 'roundaboutExit'
    ? ROUNDABOUT_EXIT_DISTANCE_M
    : Math.max(MIN_INSTRUCTION_DISTANCE_M, speedMPerS * INSTRUCTION_LEAD_S);
}

/**
 * Returns what to say at `progress`, or null. The caller says each `id` once. An advance alert has
 * the `distanceM` to its manoeuvre.
 */
export function getDuePrompt({ maneuvers }, progress) {
  const { maneuverIndex, maneuverDistanceM, speedMPerS } = progress;
  const maneuver = maneuvers[maneuverIndex];
  const arrivalIndex = maneuvers.length - 1;
  const buildInstruction = index => ({
    id: `instruction-${index}`,
    text: maneuvers[index].spokenInstruction,
  });
  const instructionDistanceM = getInstructionDistanceM(maneuver, speedMPerS);
  const alertDistanceM = Math.max(
    MIN_ALERT_DISTANCE_M,
    speedMPerS * ALERT_LEAD_S,
  );

  if (progress.hasArrived) {
    return buildInstruction(arrivalIndex);
  }
  if (progress.deviationCount > 0) {
    return null;
  }
  if (
    maneuverIndex < arrivalIndex &&
    maneuverDistanceM <= instructionDistanceM
  ) {
    return buildInstruction(maneuverIndex);
  }
  if (maneuverIndex === 1 && progress.offsetM <= DEPARTURE_DISTANCE_M) {
    return buildInstruction(0);
  }
  // An alert closer than this would still be playing when the instruction is due.
  const isAlertDue =
    maneuverDistanceM <= alertDistanceM &&
    maneuverDistanceM >= 2 * instructionDistanceM;
  return isAlertDue && maneuver.spokenAlert
    ? {
        id: `alert-${maneuverIndex}`,
        text: maneuver.spokenAlert,
        distanceM: maneuverDistanceM,
      }
    : null;
}

export function doesRouteEndShort({ destinationGapM }) {
  return destinationGapM >= MIN_REPORTED_GAP_M;
}
