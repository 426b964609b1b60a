import sortBy from 'lodash/sortBy';
import { listMissionItems } from '../../Domain/missionDetails';
import { isClosedStatus } from '../../Domain/missionStatus';
import { ListCard } from '../Card';
import { ItemRow } from './ItemRow';

/** The items of a mission, unscanned first. With `onScan`, an unscanned item is a button. */
export const MissionItems = ({ mission, details, onScan }) => {
  const items = sortBy(
    listMissionItems(details),
    item => item.scannedAt !== null,
  );
  if (items.length === 0) {
    return null;
  }
  return (
    <ListCard>
      {items.map(item => (
        <ItemRow
          key={item.id}
          item={item}
          isMissionClosed={isClosedStatus(mission.status)}
          onPress={item.scannedAt === null ? onScan : undefined}
        />
      ))}
    </ListCard>
  );
};
