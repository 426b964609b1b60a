/** The Paris region. Every function and every client is pinned to it. */
export const BACKEND_REGION = 'europe-west9';
