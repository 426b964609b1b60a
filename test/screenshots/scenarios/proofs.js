import { MAX_PHOTO_COUNT } from '../../../src/Domain/limits';
import { goBack, openMission, openTile } from '../../e2e/pages/missionPages';
import {
  drawSignature,
  keepNewPhoto,
  recordVoiceNote,
  scrollToText,
  signForDelivery,
  startRecording,
  takePhoto,
} from '../../e2e/pages/proofPages';
import { createDriverDay } from '../../helpers/emulatorFixtures';

const ITEMS = ['Colis 1 sur 2', 'Colis 2 sur 2'].map((label, index) => ({
  code: `JL-20481-0${index + 1}`,
  label,
  scannedAt: new Date(),
}));

async function openDelivery(phone) {
  const { driver, missions } = await createDriverDay({
    missions: [
      { status: 'in_progress', signatureRequired: true, items: ITEMS },
    ],
  });
  await phone.signIn(driver);
  await openMission(phone, missions[0]);
}

export async function capturePhoto({ phone, capture }) {
  const { t } = phone;
  await openDelivery(phone);
  await phone.setControls({ isAirplaneMode: true });
  await openTile(phone, 'photo');
  await keepNewPhoto(phone);
  await keepNewPhoto(phone);
  await phone.pressButton(t('photo.capture'));
  await phone.showsText(t('photo.keep'));
  await capture('photo-review');
  await phone.pressButton(t('photo.keep'));
  await phone.getField('Photo 3').waitFor();
  await capture('photo-viewfinder');

  await phone.pressButton(/^Photo 2,/);
  await capture('photo-viewer');
  await phone.pressButton(t('common.close'));

  for (let photoCount = 3; photoCount < MAX_PHOTO_COUNT; photoCount += 1) {
    await keepNewPhoto(phone);
  }
  await phone.showsText(t('errors.photoLimitReached'));
  await capture('photo-limit-reached');
  await phone.pressButton(t('common.done'));

  await phone.setControls({ permissions: { camera: 'denied' } });
  await openTile(phone, 'photo');
  await capture('photo-camera-denied');
}

export async function captureSignature({ phone, capture }) {
  const { t } = phone;
  await openDelivery(phone);
  await openTile(phone, 'signature');
  await capture('signature-empty');
  await phone.pressButton(t('common.save'));
  await capture('signature-refused');

  await drawSignature(phone);
  await phone.getField(t('signature.signerName')).fill('Claire Fontaine');
  await capture('signature-signed');
  await goBack(phone);
  await capture('signature-unsaved');
}

export async function captureVoiceNote({ phone, capture }) {
  const { t } = phone;
  await openDelivery(phone);
  await openTile(phone, 'voiceNote');
  await capture('voice-ready');

  await startRecording(phone);
  await phone.setControls({ clockOffsetMs: 20_000 });
  await phone.showsText(/^0:2[3-9]$/);
  await capture('voice-recording');

  await phone.pressButton(t('voice.stopRecording'));
  await phone.pressButton(t('voice.play'));
  await phone.showsText(/^0:0[1-3]$/);
  await capture('voice-playback');

  await phone.pressButton(t('voice.recordAgain'));
  await startRecording(phone);
  await phone.setControls({ clockOffsetMs: 150_000 });
  await phone.showsText(t('voice.endReason.limit'));
  await capture('voice-limit-reached');
  await phone.pressButton(t('common.done'));

  await phone.setControls({ permissions: { microphone: 'denied' } });
  await openTile(phone, 'voiceNote');
  await capture('voice-microphone-denied');
}

export async function captureMissionProofs({ phone, capture }) {
  await openDelivery(phone);
  await takePhoto(phone);
  await takePhoto(phone);
  await signForDelivery(phone, { signerName: 'Claire Fontaine' });
  await phone.getButton(new RegExp(phone.t('sync.synced'))).waitFor();
  await phone.setControls({ isAirplaneMode: true });
  await takePhoto(phone);
  await recordVoiceNote(phone);

  await scrollToText(phone, phone.t('proofs.title'));
  await capture('mission-with-proofs');
  await scrollToText(phone, '0:00');
  await capture('mission-with-voice-note');
}
