/** Returns `m:ss`. */
export function formatTimer(durationS) {
  const wholeSeconds = Math.floor(durationS);
  const paddedSeconds = String(wholeSeconds % 60).padStart(2, '0');
  return `${Math.floor(wholeSeconds / 60)}:${paddedSeconds}`;
}
