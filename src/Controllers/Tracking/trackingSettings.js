import isEqual from 'lodash/isEqual';
import pLimit from 'p-limit';

const SETTINGS_KEY = 'tracking';

const DEFAULT_VALUES = {
  hasAcceptedNotice: false,
  shift: null,
  /** The last `trackingState` queued for the managers. */
  reportedState: null,
};

/** The tracking choices that survive a restart. */
export function createTrackingSettings({ settings }) {
  const runSerially = pLimit(1);
  let values = DEFAULT_VALUES;

  async function loadValues() {
    const storedText = await settings.getItem(SETTINGS_KEY);
    values = { ...DEFAULT_VALUES, ...JSON.parse(storedText) };
  }

  /** Applies `changes` at once, and resolves when they are stored. */
  async function updateValues(changes) {
    const nextValues = { ...values, ...changes };
    if (!isEqual(nextValues, values)) {
      values = nextValues;
      await runSerially(settings.setItem, SETTINGS_KEY, JSON.stringify(values));
    }
  }

  return { loadValues, updateValues, getValues: () => values };
}
