// No platform test reaches a host: a test that needs a response sets its own implementation.
global.fetch = jest.fn();

beforeEach(() => {
  fetch.mockReset().mockRejectedValue(new TypeError('Network request failed'));
});
