import { Platform, Vibration } from 'react-native';

// Android alternates pauses and pulse lengths. iOS has one 400 ms pulse and takes only the delays.
const PATTERNS_MS = Platform.select({
  android: {
    success: [0, 90],
    repeat: [0, 50, 90, 50],
    problem: [0, 250, 120, 250, 120, 250],
  },
  ios: { success: [0], repeat: [0, 550], problem: [0, 550, 550] },
});

function vibrate(patternName) {
  // iOS ignores a pattern while another one runs.
  Vibration.cancel();
  Vibration.vibrate(PATTERNS_MS[patternName]);
}

export const vibration = { vibrate };
