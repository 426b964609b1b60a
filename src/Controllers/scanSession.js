import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import pLimit from 'p-limit';
import { createFrameFilter } from '../Domain/frameFilter';
import { classifyCode } from '../Domain/scanClassification';

const SAVE_RETRY_DELAY_MS = 2000;
// Unknown codes come last, because the frame filter needs the frame's known codes to judge them.
const RESULT_PRIORITIES = {
  repeat: 0,
  match: 1,
  otherMission: 2,
  tooLong: 3,
  unknown: 4,
};

/**
 * One run of a scanner screen. `getContext()` returns the current options of `classifyCode`, and
 * `saveMatch({ item, code, entryMethod })` checks an item off.
 */
export function createScanSession({ clock, getContext, saveMatch }) {
  // Each save changes the context, so a code is classified only after the previous save.
  const runSerially = pLimit(1);
  let frameFilter = createFrameFilter();
  let lastFailureMs = -Infinity;

  async function applyResult(result, entryMethod) {
    if (result.type === 'match') {
      await saveMatch({ item: result.item, code: result.code, entryMethod });
      resumeFrames();
    }
    return { ...result, entryMethod };
  }

  async function applyFrame(codes) {
    const newCodes = frameFilter.registerFrame(
      uniq(codes.filter(code => code.trim())),
      clock.now(),
    );
    const sortedCodes = sortBy(
      newCodes,
      code => RESULT_PRIORITIES[classifyCode(code, getContext()).type],
    );
    const results = [];
    for (const code of sortedCodes) {
      const result = classifyCode(code, getContext());
      if (frameFilter.acceptResult(result)) {
        results.push(await applyResult(result, 'camera'));
      }
    }
    return results;
  }

  /** Returns the new results, by increasing priority. A frame that arrives during a save is dropped. */
  async function readFrame(codes) {
    const isSaving = runSerially.activeCount + runSerially.pendingCount > 0;
    if (
      isSaving ||
      Math.abs(clock.now() - lastFailureMs) < SAVE_RETRY_DELAY_MS
    ) {
      return [];
    }
    try {
      return await runSerially(applyFrame, codes);
    } catch (error) {
      lastFailureMs = clock.now();
      frameFilter = createFrameFilter();
      throw error;
    }
  }

  /** Call it when the camera restarts, so that a label that stayed in view is not a repeat. */
  function resumeFrames() {
    frameFilter.restartTimeouts(clock.now());
  }

  function submitTypedCode(text) {
    return runSerially(() =>
      applyResult(classifyCode(text.trim(), getContext()), 'manual'),
    );
  }

  /** Confirms that a 'repeat' result is another parcel. */
  function countAnotherItem({ code, entryMethod }) {
    return runSerially(() => {
      const result = classifyCode(code, getContext());
      return applyResult(
        result.nextItem
          ? { type: 'match', code, item: result.nextItem }
          : result,
        entryMethod,
      );
    });
  }

  return { readFrame, resumeFrames, submitTypedCode, countAnotherItem };
}
