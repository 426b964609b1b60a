import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';

function buildSectionRows({ key, missionId, items }) {
  const itemRows = items.map((item, index) => ({
    type: 'item',
    key: `item-${item.id}`,
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  return [{ type: 'title', key, missionId }, ...itemRows];
}

/** Flattens the queue into list rows: a section per mission in sending order, then the positions. */
export function buildQueueRows({ items, positionHistoryItem }) {
  const itemsByMissionId = groupBy(items, 'missionId');
  const sections = uniq(items.map(item => item.missionId)).map(missionId => ({
    key: `mission-${missionId}`,
    missionId,
    items: itemsByMissionId[missionId],
  }));
  if (positionHistoryItem) {
    sections.push({
      key: 'positions',
      missionId: null,
      items: [positionHistoryItem],
    });
  }
  return sections.flatMap(buildSectionRows);
}
