import { isBadgeExpired } from '../../src/Domain/badgeValidity';
import { AppError } from '../../src/Domain/errors';
import { createFakeFiles } from '../fakes/fakeFiles';
import { signInOnFakes } from '../helpers/fakeApp';
import { startApp } from '../helpers/startApp';

const PHOTO_URL = 'https://photos.invalid/lea.jpg';

/** `photoHost.requestedUrls` lists the downloads into the badge directory. */
async function createBadgeFixture({
  badgePhotoUrl = PHOTO_URL,
  isReachable = true,
} = {}) {
  const photoHost = { requestedUrls: [], isReachable };
  const baseFiles = createFakeFiles();
  async function downloadFile({ url, path }) {
    if (!path.startsWith('badge/')) {
      return baseFiles.downloadFile({ url, path });
    }
    photoHost.requestedUrls.push(url);
    if (!photoHost.isReachable) {
      throw new AppError('offline', `Fake host is unreachable: url=${url}`);
    }
    return baseFiles.writeBase64(path, 'anBn');
  }
  const app = await signInOnFakes({
    user: { badgePhotoUrl },
    services: { files: { ...baseFiles, downloadFile } },
  });
  await app.services.clock.advanceTime(0);

  async function changePhotoUrl(url) {
    app.backend.setDocument('users', { ...app.user, badgePhotoUrl: url });
    await app.controllers.sync.refreshRoute();
    await app.services.clock.advanceTime(0);
  }
  const listPhotoPaths = () => baseFiles.listFiles('badge');
  return { ...app, photoHost, changePhotoUrl, listPhotoPaths };
}

test.each([
  ['2027-07-14T21:59:59Z', false],
  ['2027-07-14T22:00:00Z', true],
])('a Paris badge valid until 14 July, at %s: expired=%s', (time, expected) => {
  const account = {
    user: { badgeValidUntil: '2027-07-14' },
    employer: { timeZone: 'Europe/Paris' },
  };

  expect(isBadgeExpired(account, Date.parse(time))).toBe(expected);
});

test('downloads the photo at sign-in, before the badge is opened', async () => {
  const { listPhotoPaths } = await createBadgeFixture();

  expect(await listPhotoPaths()).toHaveLength(1);
});

test('does not download the photo again after a restart', async () => {
  const { photoHost, services, session } = await createBadgeFixture();

  await session.stop();
  const { controllers } = await startApp(services);

  expect(await controllers.badge.loadPhotoUri()).toContain('/badge/');
  expect(photoHost.requestedUrls).toEqual([PHOTO_URL]);
});

test.each(['http://photos.invalid/lea.jpg', 'lea.jpg'])(
  'does not request %s',
  async badgePhotoUrl => {
    const { photoHost } = await createBadgeFixture({ badgePhotoUrl });

    expect(photoHost.requestedUrls).toEqual([]);
  },
);

test('retries a failed download on reconnection', async () => {
  const { photoHost, services, listPhotoPaths } = await createBadgeFixture({
    isReachable: false,
  });
  services.network.setConnected(false);
  await services.clock.advanceTime(0);

  photoHost.isReachable = true;
  services.network.setConnected(true);
  await services.clock.advanceTime(0);

  expect(await listPhotoPaths()).toHaveLength(1);
});

test('replaces the photo when its address changes', async () => {
  const { changePhotoUrl, listPhotoPaths } = await createBadgeFixture();
  const [previousPath] = await listPhotoPaths();

  await changePhotoUrl('https://photos.invalid/new.jpg');

  expect(await listPhotoPaths()).toEqual([
    expect.not.stringContaining(previousPath),
  ]);
});

test('deletes the photo when the employer removes it', async () => {
  const { changePhotoUrl, listPhotoPaths } = await createBadgeFixture();

  await changePhotoUrl(null);

  expect(await listPhotoPaths()).toEqual([]);
});

test('sign-out deletes the photo and its address', async () => {
  const { services, session, listPhotoPaths } = await createBadgeFixture();

  await session.signOut();

  expect(await listPhotoPaths()).toEqual([]);
  expect(await services.settings.getItem('badgePhoto')).toBeNull();
});
