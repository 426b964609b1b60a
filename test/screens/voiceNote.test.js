import { act, screen } from '@testing-library/react-native';
import {
  advanceTime,
  denyPermission,
  failOnceWithFullStorage,
  fireAndSettle,
  listUploadedContents,
  pressLabel,
  pressText,
  renderProofScreen,
} from '../helpers/renderProofScreen';

async function recordFor(durationMs, options) {
  const app = await renderProofScreen('Voice note', options);
  await pressLabel('Record');
  await advanceTime(app.services, durationMs);
  return app;
}

async function leaveApp(services) {
  act(() => services.appState.setActive(false));
  await advanceTime(services, 0);
}

test('acceptance 11: a 130 s recording stops at 120 s and is saved', async () => {
  const { backend } = await recordFor(130_000);

  expect(screen.getByText(/2-minute limit/)).toBeOnTheScreen();
  expect(backend.listDocuments('attachments')).toMatchObject([
    { kind: 'voice', durationS: 120 },
  ]);
  expect(listUploadedContents(backend)).toEqual(['120000 ms']);
});

test('keeps the 40 s recorded before a call', async () => {
  const { backend, services } = await recordFor(40_000);

  await leaveApp(services);

  expect(listUploadedContents(backend)).toEqual(['40000 ms']);
});

test('keeps a note under review unsent when the app is backgrounded', async () => {
  const { backend, services } = await recordFor(5000);
  await pressLabel('Stop recording');

  await leaveApp(services);

  expect(screen.getByText('Not saved yet')).toBeOnTheScreen();
  expect(listUploadedContents(backend)).toEqual([]);
});

test('records while the button is held', async () => {
  const { backend, services } = await renderProofScreen('Voice note');
  await fireAndSettle(screen.getByLabelText('Record'), 'longPress');
  await advanceTime(services, 3000);

  await fireAndSettle(screen.getByLabelText('Stop recording'), 'pressOut');
  await pressText('Save');

  expect(listUploadedContents(backend)).toEqual(['3000 ms']);
});

test('saves only the second recording after "Record again"', async () => {
  const { backend, services } = await recordFor(5000);
  await pressLabel('Stop recording');

  await pressText('Record again');
  await pressLabel('Record');
  await advanceTime(services, 2000);
  await pressLabel('Stop recording');
  await pressText('Save');

  expect(listUploadedContents(backend)).toEqual(['2000 ms']);
});

test('asks before Back drops a running recording', async () => {
  await recordFor(5000);

  await pressLabel('Back');

  expect(await screen.findByText('Save this voice note?')).toBeOnTheScreen();
});

test('can be saved again after the automatic save fails', async () => {
  const { backend } = await recordFor(120_000, {
    prepare: failOnceWithFullStorage('importFile'),
  });

  await pressText('Save');

  expect(listUploadedContents(backend)).toEqual(['120000 ms']);
});

test('plays the saved file from Mission detail', async () => {
  const { services } = await recordFor(120_000);
  await pressText('Done');

  await pressLabel('Play the voice note');

  expect(services.audio.playedUris).toEqual([
    expect.stringMatching(/^file:\/\/\/documents\/media\/.+\.m4a$/),
  ]);
});

test('stops playing when the app is backgrounded', async () => {
  const { services } = await recordFor(120_000);
  await pressLabel('Play the voice note');

  await leaveApp(services);

  expect(services.audio.isPlaying()).toBe(false);
});

test('explains a denied microphone', async () => {
  await renderProofScreen('Voice note', {
    prepare: denyPermission('microphone'),
  });

  expect(screen.getByText('Microphone access is off')).toBeOnTheScreen();
});
