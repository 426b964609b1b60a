/** The device services that return nothing. Each call goes to `reportEvent(type, detail)`. */
export function createFakeOutputServices(reportEvent) {
  const createReporter = type => async detail => {
    reportEvent(type, detail);
  };
  return {
    foregroundService: {
      isSupported: true,
      start: createReporter('foregroundServiceStart'),
      stop: createReporter('foregroundServiceStop'),
    },
    speech: {
      speak: createReporter('speech'),
      stop: createReporter('speechStop'),
    },
    keepAwake: {
      activate: createReporter('keepAwake'),
      deactivate: createReporter('allowSleep'),
    },
    vibration: { vibrate: createReporter('vibration') },
    sharing: { shareMessage: createReporter('share') },
    linking: {
      openPhoneNumber: createReporter('call'),
      openCoordinates: createReporter('openCoordinates'),
      openEmail: createReporter('email'),
    },
    splashScreen: { hide: createReporter('splashScreenHidden') },
  };
}
