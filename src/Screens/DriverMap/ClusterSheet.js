import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../Components/BottomSheet';
import { ListCard } from '../../Components/Card';
import { DriverRow } from '../../Components/Fleet/DriverRow';

// The sheet is not virtualised, and a whole fleet can be parked at its depot.
const MAX_ROW_COUNT = 30;

/** Lists `drivers` who are too close to each other to be told apart at any zoom. */
export const ClusterSheet = ({ drivers, serverNowMs, onSelect, onClose }) => {
  const { t } = useTranslation();
  return (
    <BottomSheet
      title={t('fleet.driverCount', { count: drivers.length })}
      subtitle={
        drivers.length > MAX_ROW_COUNT
          ? t('fleet.map.clusterOverflow', { rowCount: MAX_ROW_COUNT })
          : undefined
      }
      onClose={onClose}
    >
      <ListCard>
        {drivers.slice(0, MAX_ROW_COUNT).map(driver => (
          <DriverRow
            key={driver.id}
            driver={driver}
            serverNowMs={serverNowMs}
            onPress={onSelect}
          />
        ))}
      </ListCard>
    </BottomSheet>
  );
};
