import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppError } from '../../src/Domain/errors';
import { createFakeAudio } from '../fakes/fakeAudio';
import { createFakeProofViews } from '../fakes/fakeProofViews';
import { renderSignedInApp } from './renderApp';

/** Fires an event, and waits for the saves and the uploads that it starts. */
export function fireAndSettle(element, eventName, ...eventData) {
  return act(async () => {
    fireEvent(element, eventName, ...eventData);
    await yieldToEventLoop();
  });
}

export function pressLabel(label) {
  return fireAndSettle(screen.getAllByLabelText(label).at(-1), 'press');
}

export function pressText(text) {
  return fireAndSettle(screen.getAllByText(text).at(-1), 'press');
}

export function pressTile(tileLabel) {
  return pressLabel(new RegExp(`^${tileLabel}(,|$)`));
}

/** Renders the app with a camera, a pad and a microphone, on the first mission or one of its tiles. */
export async function renderProofScreen(
  tileLabel,
  { prepare, ...options } = {},
) {
  const app = await renderSignedInApp({
    ...options,
    prepare(preparedApp) {
      const { services } = preparedApp;
      services.audio = createFakeAudio(services);
      Object.assign(services.views, createFakeProofViews(services));
      return prepare?.(preparedApp);
    },
  });
  await pressText(app.missions[0].customerName);
  if (tileLabel) {
    await pressTile(tileLabel);
  }
  return app;
}

export function advanceTime({ clock }, durationMs) {
  return act(() => clock.advanceTime(durationMs));
}

export function listUploadedContents(backend) {
  return backend.listDocuments('mediaFiles').map(file => String(file.content));
}

export function denyPermission(permissionName) {
  return ({ services }) =>
    services.permissions.deniedPermissions.add(permissionName);
}

export function failOnceWithFullStorage(functionName) {
  return ({ services }) =>
    jest
      .spyOn(services.files, functionName)
      .mockRejectedValueOnce(new AppError('storageFull', 'Disk is full'));
}
