import { act, fireEvent, screen, within } from '@testing-library/react-native';
import times from 'lodash/times';
import { AppError } from '../../src/Domain/errors';
import { renderSignedInApp } from '../helpers/renderApp';
import {
  fireAndSettle,
  pressLabel,
  pressText,
  renderProofScreen,
} from '../helpers/renderProofScreen';

const LINE = [
  { x: 10, y: 10 },
  { x: 90, y: 40 },
];

function advanceTime({ clock }, durationMs) {
  return act(() => clock.advanceTime(durationMs));
}

function listUploadedContents(backend) {
  return backend.listDocuments('mediaFiles').map(file => String(file.content));
}

function addPhotos({ controllers, missions, services }, photoCount) {
  return Promise.all(
    times(photoCount, () =>
      controllers.attachments.addPhoto({
        missionId: missions[0].id,
        uri: services.files.createCapture(),
      }),
    ),
  );
}

function denyPermission(permissionName) {
  return ({ services }) =>
    services.permissions.deniedPermissions.add(permissionName);
}

function failOnceWithFullStorage(functionName) {
  return ({ services }) =>
    jest
      .spyOn(services.files, functionName)
      .mockRejectedValueOnce(new AppError('storageFull', 'Disk is full'));
}

describe('photo', () => {
  test('saves only the capture that is kept', async () => {
    const { backend } = await renderProofScreen('Photo');
    await pressLabel('Take the photo');

    await pressText('Retake');
    await pressLabel('Flash');
    await pressLabel('Take the photo');
    await pressText('Keep');

    expect(listUploadedContents(backend)).toEqual(['isFlashOn=true']);
  });

  test.each([
    ['Save', 1],
    ['Discard', 0],
  ])(
    'Close during the review, then %s, leaves with %d photo',
    async (choice, photoCount) => {
      const { backend } = await renderProofScreen('Photo');
      await pressLabel('Take the photo');

      await pressLabel('Close');
      await pressText(choice);

      expect(screen.getByText('Mission 1')).toBeOnTheScreen();
      expect(backend.listDocuments('attachments')).toHaveLength(photoCount);
    },
  );

  test('explains why there is no 21st photo', async () => {
    await renderProofScreen('Photo', { prepare: app => addPhotos(app, 20) });

    expect(screen.getByText(/has its 20 photos/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Take the photo')).toBeDisabled();
  });

  test('explains a denied camera', async () => {
    await renderProofScreen('Photo', { prepare: denyPermission('camera') });

    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  });

  test('keeps the capture under review when the camera fails', async () => {
    await renderProofScreen('Photo');
    await pressLabel('Take the photo');

    fireEvent(screen.getByTestId('photo-camera'), 'unavailable');

    expect(screen.getByText('Keep')).toBeOnTheScreen();
  });
});

describe('signature', () => {
  function signPad(strokes) {
    fireEvent.changeText(screen.getByLabelText('Signer’s name'), ' Claire ');
    strokes.forEach(stroke =>
      fireEvent(screen.getByTestId('signature-pad'), 'draw', stroke),
    );
  }

  test.each([
    ['an empty pad', []],
    ['a single dot', [[{ x: 40, y: 40 }]]],
  ])('refuses %s', async (_name, strokes) => {
    const { backend } = await renderProofScreen('Signature');
    signPad(strokes);

    await pressText('Save');

    expect(screen.getByText(/before saving/)).toBeOnTheScreen();
    expect(backend.listDocuments('attachments')).toEqual([]);
  });

  test('asks for the name of the signer', async () => {
    await renderProofScreen('Signature');
    fireEvent(screen.getByTestId('signature-pad'), 'draw', LINE);

    await pressText('Save');

    expect(screen.getByText(/name of the person signing/)).toBeOnTheScreen();
  });

  test('asks before Back drops the strokes', async () => {
    await renderProofScreen('Signature');
    signPad([LINE]);

    await pressLabel('Back');

    expect(screen.getByText('Save this signature?')).toBeOnTheScreen();
  });

  test('can be saved again after a failed save', async () => {
    const { backend } = await renderProofScreen('Signature', {
      prepare: failOnceWithFullStorage('writeBase64'),
    });
    signPad([LINE]);
    await pressText('Save');

    await pressText('Save');

    expect(backend.listDocuments('attachments')).toMatchObject([
      { signerName: 'Claire', svgPath: 'M10 10L90 40' },
    ]);
  });

  test('shows the customer no other customer and no instructions', async () => {
    await renderProofScreen('Signature', {
      missions: [{ instructions: 'Code 4821' }, { customerName: 'Garage' }],
    });

    expect(screen.queryByText(/Code 4821|Garage/)).toBeNull();
  });
});

describe('voice note', () => {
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

  test('saves a note under review when the app is backgrounded', async () => {
    const { backend, services } = await recordFor(5000);
    await pressLabel('Stop recording');

    await leaveApp(services);

    expect(listUploadedContents(backend)).toEqual(['5000 ms']);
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
});

describe('mission detail', () => {
  test('shows a photo as pending until it is sent', async () => {
    const { backend, services } = await renderProofScreen(null, {
      prepare(app) {
        app.backend.setFailure('offline');
        return addPhotos(app, 1);
      },
    });
    const photoCard = within(screen.getByLabelText('Photos'));
    expect(photoCard.getByText('Pending')).toBeOnTheScreen();

    backend.setFailure(null);
    await advanceTime(services, 60_000);

    expect(photoCard.getByText('Sent')).toBeOnTheScreen();
  });

  test('renews the expired URL of a photo from another phone', async () => {
    await renderProofScreen(null, {
      async prepare(app) {
        await addPhotos(app, 1);
        await app.controllers.sync.retryNow();
        await app.services.database.executeBatch([
          ['UPDATE attachments SET localUri = NULL', []],
        ]);
        jest
          .spyOn(app.services.mediaStore, 'getUrl')
          .mockResolvedValueOnce('https://media.invalid/expired')
          .mockResolvedValueOnce('https://media.invalid/renewed');
      },
    });

    await fireAndSettle(screen.getByLabelText('Photo 1'), 'error');

    expect(screen.getByLabelText('Photo 1')).toHaveProp('source', {
      uri: 'https://media.invalid/renewed',
    });
  });
});

test('an expired badge says so and has no QR code', async () => {
  await renderSignedInApp({ user: { badgeValidUntil: '2026-12-31' } });

  await pressText('Badge');

  expect(screen.getByText('Badge expired')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^QR code/)).toBeNull();
});
