const SERVER_ERROR_STATUSES = [500, 502, 503, 504];

export function createHealthAPI(client, functionsUrl) {
  /**
   * Returns 'healthy', 'failing' or 'unreachable'. Only our backend answers 204: a captive portal
   * answers with its own page.
   */
  async function fetchHealth() {
    try {
      const { status } = await client.sendPublicRequest(({ signal }) =>
        fetch(`${functionsUrl}/checkHealth`, { signal }),
      );
      if (status === 204) {
        return 'healthy';
      }
      return SERVER_ERROR_STATUSES.includes(status) ? 'failing' : 'unreachable';
    } catch {
      return 'unreachable';
    }
  }

  return { fetchHealth };
}
