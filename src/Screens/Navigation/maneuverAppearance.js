// France drives on the right: a U-turn goes left, and a roundabout anticlockwise.
const MANEUVER_ICONS = {
  depart: 'navigation',
  straight: 'arrow-up',
  slightRight: 'arrow-top-right',
  right: 'arrow-right-top',
  sharpRight: 'arrow-bottom-right',
  uTurn: 'arrow-u-down-left',
  sharpLeft: 'arrow-bottom-left',
  left: 'arrow-left-top',
  slightLeft: 'arrow-top-left',
  keepRight: 'arrow-top-right',
  keepLeft: 'arrow-top-left',
  merge: 'call-merge',
  roundabout: 'rotate-left',
  roundaboutExit: 'arrow-top-right',
  ferry: 'ferry',
  arrive: 'flag-checkered',
};

/** Returns a manoeuvre's icon, and its instruction as a title: in advance, and with no full stop. */
export function getManeuverAppearance({ type, instruction }, t) {
  return {
    icon: MANEUVER_ICONS[type],
    title:
      type === 'arrive'
        ? t('guidance.arrival')
        : instruction.replace(/\.$/, ''),
  };
}
