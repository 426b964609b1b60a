import { useEffect, useSyncExternalStore } from 'react';

// iOS presents one modal at a time, so a sheet that opens without a tap must wait for the others.

const listeners = new Set();
let openSheetCount = 0;

function changeOpenSheetCount(difference) {
  openSheetCount += difference;
  listeners.forEach(listener => listener());
}

function subscribeToOpenSheets(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Counts the calling component as an open sheet while it is mounted. */
export const useSheetRegistration = () => {
  useEffect(() => {
    changeOpenSheetCount(1);
    return () => changeOpenSheetCount(-1);
  }, []);
};

export const useIsSheetOpen = () =>
  useSyncExternalStore(subscribeToOpenSheets, () => openSheetCount > 0);
