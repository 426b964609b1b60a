export function buildPositionFixInsert({ id, at }) {
  return ['INSERT INTO positionFixes (id, at) VALUES (?, ?)', [id, at]];
}
