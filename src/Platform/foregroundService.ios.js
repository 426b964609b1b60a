/** iOS has no such service: its `location` background mode keeps the app running during a watch. */
export function createForegroundService() {
  return { isSupported: false, start: async () => {}, stop: async () => {} };
}
