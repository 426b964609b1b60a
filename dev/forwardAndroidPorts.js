import {
  adb,
  getAdbPath,
  tryRunAdbReverse,
} from '@react-native-community/cli-platform-android';
import { environment } from './backend/localEnvironment';

// Makes 127.0.0.1 on each emulator or USB phone reach the local backend, signed URLs included.
const { auth, firestore, functions, preview } = environment.ports;
for (const deviceId of adb.getDevices(getAdbPath())) {
  for (const port of [auth, firestore, functions, preview]) {
    tryRunAdbReverse(port, deviceId);
  }
}
