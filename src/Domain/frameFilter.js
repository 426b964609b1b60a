/** A code that is unread for this long has left the view, and is reported again on its return. */
const OUT_OF_VIEW_MS = 1500;

/** A misread lasts one frame, so an unknown code is reported only after this many in a row. */
const UNKNOWN_CODE_FRAME_COUNT = 2;

/** Turns a decoder's stream of frames into one report for each code that enters the view. */
export function createFrameFilter() {
  /** Code to `{ lastSeenMs, lastFrameIndex, consecutiveFrameCount, isSettled, itemId }`. */
  const sightings = new Map();
  let frameIndex = 0;

  /** Registers a frame and returns its codes that still need a decision. */
  function registerFrame(codes, nowMs) {
    frameIndex += 1;
    for (const [code, { lastSeenMs }] of sightings) {
      if (Math.abs(nowMs - lastSeenMs) > OUT_OF_VIEW_MS) {
        sightings.delete(code);
      }
    }
    for (const code of codes) {
      const sighting = sightings.get(code);
      const wasInPreviousFrame = sighting?.lastFrameIndex === frameIndex - 1;
      sightings.set(code, {
        ...sighting,
        lastSeenMs: nowMs,
        lastFrameIndex: frameIndex,
        consecutiveFrameCount: wasInPreviousFrame
          ? sighting.consecutiveFrameCount + 1
          : 1,
      });
    }
    return codes.filter(code => !sightings.get(code).isSettled);
  }

  function acceptKnownCode(sighting, itemId) {
    const isSecondCodeOfItem = [...sightings.values()].some(
      other => other.itemId === itemId,
    );
    Object.assign(sighting, { isSettled: true, itemId });
    return !isSecondCodeOfItem;
  }

  // Labels carry several codes. One that shares a frame with a known code is never reported, and
  // one that follows it waits until the known code has left the view.
  function acceptUnknownCode(sighting) {
    const knownSightings = [...sightings.values()].filter(
      other => other.itemId,
    );
    if (knownSightings.length > 0) {
      sighting.isSettled = knownSightings.some(
        other => other.lastFrameIndex === frameIndex,
      );
      return false;
    }
    sighting.isSettled =
      sighting.consecutiveFrameCount >= UNKNOWN_CODE_FRAME_COUNT;
    return sighting.isSettled;
  }

  /** Decides whether to report the `classifyCode` result of a code of the last registered frame. */
  function acceptResult({ code, item }) {
    const sighting = sightings.get(code);
    return item
      ? acceptKnownCode(sighting, item.id)
      : acceptUnknownCode(sighting);
  }

  return { registerFrame, acceptResult };
}
