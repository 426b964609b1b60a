import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { createFrameFilter } from '../Domain/frameFilter';
import { classifyCode } from '../Domain/scanClassification';

/**
 * One run of a scanner screen. `getContext()` returns the current options of `classifyCode`, and
 * `saveMatch({ item, code, entryMethod })` checks an item off.
 */
export function createScanSession({ clock, getContext, saveMatch }) {
  const frameFilter = createFrameFilter();
  let isReadingFrame = false;

  async function applyResult(result, entryMethod) {
    if (result.type === 'match') {
      await saveMatch({ item: result.item, code: result.code, entryMethod });
    }
    return { ...result, entryMethod };
  }

  async function applyFrame(codes) {
    const newCodes = frameFilter.registerFrame(
      uniq(codes.filter(code => code.trim())),
      clock.now(),
    );
    const knownCodesFirst = sortBy(
      newCodes,
      code => !classifyCode(code, getContext()).item,
    );
    const results = [];
    for (const code of knownCodesFirst) {
      // Each save changes the context, so a code is classified at its turn.
      const result = classifyCode(code, getContext());
      if (frameFilter.acceptResult(result)) {
        results.push(await applyResult(result, 'camera'));
      }
    }
    return results;
  }

  /** Returns the results to show. A frame that arrives during a save is dropped: the next repeats it. */
  async function readFrame(codes) {
    if (isReadingFrame) {
      return [];
    }
    isReadingFrame = true;
    try {
      return await applyFrame(codes);
    } finally {
      isReadingFrame = false;
    }
  }

  function submitTypedCode(text) {
    return applyResult(classifyCode(text.trim(), getContext()), 'manual');
  }

  /** Confirms that a 'repeat' result is another parcel. */
  function countAnotherItem({ code, nextItem, entryMethod }) {
    return applyResult({ type: 'match', code, item: nextItem }, entryMethod);
  }

  return { readFrame, submitTypedCode, countAnotherItem };
}
