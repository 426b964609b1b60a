/** Each type of scan result has its own colour, icon and vibration. */
export const SCAN_APPEARANCE = {
  match: {
    tone: 'success',
    frameColor: 'onHeaderSuccess',
    icon: 'check-circle',
    vibration: 'success',
  },
  repeat: {
    tone: 'accent',
    frameColor: 'onCameraAccent',
    icon: 'repeat',
    vibration: 'repeat',
  },
  otherMission: {
    tone: 'warning',
    frameColor: 'highlight',
    icon: 'swap-horizontal-circle',
    vibration: 'problem',
  },
  unknown: {
    tone: 'danger',
    frameColor: 'onCameraDanger',
    icon: 'help-circle',
    vibration: 'problem',
  },
  tooLong: {
    tone: 'danger',
    frameColor: 'onCameraDanger',
    icon: 'alert-circle',
    vibration: 'problem',
  },
};
