/** A code that is unread for this long has left the view, and is reported again on its return. */
const OUT_OF_VIEW_MS = 1500;

// An unknown code may be a misread, or the first decoded of a label's several codes. Reads are
// counted while it stays in view, because a decoder can alternate between the codes of a label.
const MIN_UNKNOWN_READ_COUNT = 3;
const UNKNOWN_CODE_DELAY_MS = 400;
/** An unknown code that was read with a known one is probably on the same label. */
const SECONDARY_CODE_DELAY_MS = 5000;

/** Turns a decoder's stream of frames into one report for each code that enters the view. */
export function createFrameFilter() {
  /** Code to `{ lastReadMs, readCount, reportDueMs, isHandled, item }`. */
  const visibleCodes = new Map();
  let lastReportedEntry = null;

  const listEntries = () => [...visibleCodes.values()];

  function delayUnknownCodes(nowMs) {
    for (const entry of visibleCodes.values()) {
      entry.reportDueMs = nowMs + SECONDARY_CODE_DELAY_MS;
    }
  }

  // The screen keeps the last result. Once its code has left the view, a code of another mission
  // is reported again, so that the result does not pass for that code's.
  function deleteExpiredCodes(nowMs) {
    const isExpired = entry =>
      Math.abs(nowMs - entry.lastReadMs) > OUT_OF_VIEW_MS;
    const isMisrepresented = entry =>
      entry.isHandled &&
      isExpired(lastReportedEntry) &&
      entry.item?.missionId !== lastReportedEntry.item?.missionId;
    for (const [code, entry] of visibleCodes) {
      if (isExpired(entry) || isMisrepresented(entry)) {
        visibleCodes.delete(code);
      }
    }
  }

  /** Registers a frame and returns its codes that still need a decision. */
  function registerFrame(codes, nowMs) {
    deleteExpiredCodes(nowMs);
    for (const code of codes) {
      const entry = visibleCodes.get(code) ?? {
        readCount: 0,
        reportDueMs: nowMs + UNKNOWN_CODE_DELAY_MS,
      };
      entry.lastReadMs = nowMs;
      entry.readCount += 1;
      visibleCodes.set(code, entry);
    }
    if (codes.some(code => visibleCodes.get(code).item)) {
      delayUnknownCodes(nowMs);
    }
    return codes.filter(code => !visibleCodes.get(code).isHandled);
  }

  function acceptKnownCode(entry, item) {
    const isSecondCodeOfItem = listEntries().some(
      other => other.item?.id === item.id,
    );
    Object.assign(entry, { isHandled: true, item });
    delayUnknownCodes(entry.lastReadMs);
    return !isSecondCodeOfItem;
  }

  function acceptUnknownCode(entry) {
    entry.isHandled =
      entry.readCount >= MIN_UNKNOWN_READ_COUNT &&
      entry.lastReadMs >= entry.reportDueMs &&
      !listEntries().some(other => other.item);
    return entry.isHandled;
  }

  /** Decides whether to report the `classifyCode` result of a code of the last registered frame. */
  function acceptResult({ code, item }) {
    const entry = visibleCodes.get(code);
    const isAccepted = item
      ? acceptKnownCode(entry, item)
      : acceptUnknownCode(entry);
    if (isAccepted) {
      lastReportedEntry = entry;
    }
    return isAccepted;
  }

  /** Call it when frames resume after an interruption, which is not time out of view. */
  function restartTimeouts(nowMs) {
    for (const entry of visibleCodes.values()) {
      entry.lastReadMs = nowMs;
    }
  }

  return { registerFrame, acceptResult, restartTimeouts };
}
