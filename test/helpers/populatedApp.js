import { PREFETCH_DELAY_MS } from '../../src/Controllers/Navigation/dayPrefetcher';
import { NOTE_TEMPLATE, startDriverPhone } from './driverPhone';
import { createFakeServices } from './fakeApp';
import { startApp } from './startApp';
import { advanceTime, emitFix } from './trackedDriver';

/** Starts the app of a driver who has used every feature that stores something on the phone. */
export async function startPopulatedApp() {
  const fixture = await createFakeServices({
    missions: [{ items: [{ code: 'JL-1', label: 'Parcel' }] }, {}],
    user: { badgePhotoUrl: 'https://badges.example.fr/lea.jpg' },
    formTemplate: NOTE_TEMPLATE,
  });
  const {
    services,
    backend,
    user,
    missions: [mission, nextMission],
  } = fixture;
  services.files.downloadFile = ({ path }) =>
    services.files.writeBase64(path, 'aW1hZ2U=');
  const phone = await startDriverPhone(services);
  await phone.signIn(user);
  const { forms, navigation, parcelLookup, tracking } = phone
    .getSession()
    .getControllers();

  await tracking.startTracking();
  await emitFix(fixture);
  await parcelLookup.createSession().submitTypedCode('JL-1');
  await navigation
    .createGuidance({ ...mission, missionId: mission.id })
    .setMuted(true);
  await advanceTime(fixture, PREFETCH_DELAY_MS);

  backend.setFailure('sessionExpired');
  await phone.changeStatuses(mission, 'arrived', 'in_progress');
  await phone.scanItem(mission.items[0]);
  await phone.addPhoto(mission);
  await phone.addSignature(mission);
  await phone.submitForm(mission);
  await forms.saveDraft({
    missionId: nextMission.id,
    inputs: { note: 'Draft' },
  });
  services.files.createCapture();
  await advanceTime(fixture);

  await phone.getSession().stop();
  return { ...fixture, ...(await startApp(services)) };
}
