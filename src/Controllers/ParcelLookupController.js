import { getWorkDate } from '../Domain/workDay';
import {
  loadingScansChanged,
  selectLoadingScans,
} from '../Redux/parcelLookupSlice';
import { selectAccount } from '../Redux/sessionSlice';
import { createDayItemIndexGetter } from './dayItemIndex';
import { createScanSession } from './scanSession';

const SETTINGS_KEY = 'loadingChecklist';

/** Finds a parcel's mission and keeps the loading checklist. It queues nothing for the server. */
export function createParcelLookupController(scope) {
  const { clock, settings } = scope.services;
  const getDayItemIndex = createDayItemIndexGetter(scope);

  function getCurrentWorkDate() {
    return getWorkDate(
      clock.now(),
      selectAccount(scope.getState()).employer.timeZone,
    );
  }

  async function saveLoadingScan({ item, code }) {
    const loadingScans = [
      ...selectLoadingScans(scope.getState()),
      { itemId: item.id, code },
    ];
    await settings.setItem(
      SETTINGS_KEY,
      JSON.stringify({ workDate: getCurrentWorkDate(), loadingScans }),
    );
    scope.dispatch(loadingScansChanged(loadingScans));
  }

  async function resetChecklist() {
    await settings.removeItem(SETTINGS_KEY);
    scope.dispatch(loadingScansChanged([]));
  }

  /** Loads today's checklist, and drops that of an earlier day. */
  async function loadChecklist() {
    const checklist = JSON.parse(await settings.getItem(SETTINGS_KEY));
    if (checklist?.workDate === getCurrentWorkDate()) {
      scope.dispatch(loadingScansChanged(checklist.loadingScans));
    } else if (checklist) {
      await resetChecklist();
    }
  }

  function createSession() {
    return createScanSession({
      clock,
      saveMatch: saveLoadingScan,
      getContext: () => ({
        itemIndex: getDayItemIndex(),
        isItemExpected: () => true,
        itemScans: selectLoadingScans(scope.getState()),
      }),
    });
  }

  const refreshChecklist = () => scope.runInBackground(loadChecklist);
  return {
    start: refreshChecklist,
    refreshChecklist,
    resetChecklist,
    createSession,
  };
}
