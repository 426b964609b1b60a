/** Returns the first letters of the first and last words of `displayName`. */
export function getInitials(displayName) {
  const [firstWord, ...otherWords] = displayName.trim().split(/\s+/);
  const words = [firstWord, ...otherWords.slice(-1)];
  return words.map(word => Array.from(word)[0]?.toUpperCase()).join('');
}
