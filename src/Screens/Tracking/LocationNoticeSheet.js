import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../Components/BottomSheet';
import { Button } from '../../Components/Button';
import { BUTTON_WIDTHS, ButtonRow } from '../../Components/ButtonRow';
import { ListCard } from '../../Components/Card';
import { ListRow } from '../../Components/ListRow';
import { useAccount } from '../../Hooks/useSession';
import { formatRetention } from '../YourData/formatRetention';

const ICONS_BY_TOPIC = {
  what: 'crosshairs-gps',
  why: 'map-clock-outline',
  who: 'account-eye-outline',
  duration: 'delete-clock-outline',
};

export const LocationNoticeSheet = ({ onAccept, onClose }) => {
  const { t } = useTranslation();
  const { positionRetentionDays } = useAccount().employer;
  const period = formatRetention(t, positionRetentionDays);

  return (
    <BottomSheet
      title={t('tracking.notice.title')}
      subtitle={t('tracking.notice.subtitle')}
      onClose={onClose}
      actions={
        <ButtonRow>
          <Button
            variant="secondary"
            title={t('tracking.notice.decline')}
            style={BUTTON_WIDTHS.narrow}
            onPress={onClose}
          />
          <Button
            title={t('tracking.notice.accept')}
            style={BUTTON_WIDTHS.wide}
            onPress={onAccept}
          />
        </ButtonRow>
      }
    >
      <ListCard>
        {Object.entries(ICONS_BY_TOPIC).map(([topic, icon]) => (
          <ListRow
            key={topic}
            icon={icon}
            title={t(`tracking.notice.${topic}.title`, { period })}
            subtitle={t(`tracking.notice.${topic}.message`)}
          />
        ))}
      </ListCard>
    </BottomSheet>
  );
};
