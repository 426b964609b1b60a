export function createTrackingLinkAPI(client) {
  /** The server checks that the link will work, which the phone's copy of the mission cannot tell. */
  async function fetchTrackingUrl(missionId) {
    const { url } = await client.callFunction('getTrackingLink', { missionId });
    return url;
  }

  return { fetchTrackingUrl };
}
