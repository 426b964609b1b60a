import { fireEvent, screen, within } from '@testing-library/react-native';
import times from 'lodash/times';
import { renderSignedInApp } from '../helpers/renderApp';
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

const LINE = [
  { x: 10, y: 10 },
  { x: 90, y: 40 },
];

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
