import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../Components/BottomSheet';
import { Button } from '../../Components/Button';
import { ListCard } from '../../Components/Card';
import { ListRow } from '../../Components/ListRow';

const BLOCKER_TYPES = {
  item: { icon: 'barcode-scan', routeName: 'Scanner' },
  form: { icon: 'clipboard-text', routeName: 'Form' },
  signature: { icon: 'draw', routeName: 'Signature' },
};

export const BlockersSheet = ({
  missionId,
  blockers,
  onMarkPartial,
  onClose,
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const firstType = blockers[0]?.type;
  const itemCount = blockers.filter(blocker => blocker.type === 'item').length;

  const resolveBlocker = type => {
    onClose();
    navigation.navigate(BLOCKER_TYPES[type].routeName, { missionId });
  };

  return (
    <BottomSheet
      title={t('blockers.title', { count: blockers.length })}
      subtitle={t('blockers.subtitle', { count: blockers.length })}
      onClose={onClose}
      actions={
        <>
          <Button
            variant="secondary"
            title={t('blockers.markPartial')}
            onPress={onMarkPartial}
          />
          {firstType && (
            <Button
              icon={BLOCKER_TYPES[firstType].icon}
              title={t(`blockers.${firstType}Action`, { count: itemCount })}
              onPress={() => resolveBlocker(firstType)}
            />
          )}
        </>
      }
    >
      <ListCard>
        {blockers.map(({ type, item }) => (
          <ListRow
            key={item?.id ?? type}
            icon={BLOCKER_TYPES[type].icon}
            title={t(`blockers.${type}`, { label: item?.label || item?.code })}
            subtitle={item?.code}
            onPress={() => resolveBlocker(type)}
          />
        ))}
      </ListCard>
    </BottomSheet>
  );
};
