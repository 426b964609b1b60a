const OFF = { icon: 'crosshairs-off', tone: 'warning', labelKey: 'off' };
const NOT_SHARED = {
  icon: 'eye-off-outline',
  tone: 'neutral',
  labelKey: 'notShared',
};

/** The icon, tone and `tracking.label.*` key of each tracking status. */
export const TRACKING_APPEARANCE = {
  active: { icon: 'crosshairs-gps', tone: 'success', labelKey: 'shared' },
  paused: { icon: 'pause-circle-outline', tone: 'accent', labelKey: 'paused' },
  denied: OFF,
  unavailable: OFF,
  notStarted: NOT_SHARED,
  resumable: NOT_SHARED,
  idle: NOT_SHARED,
  disabled: NOT_SHARED,
};
