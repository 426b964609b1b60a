import { useTranslation } from 'react-i18next';
import { Banner } from '../../Components/Banner';
import { useMalformedMissionCount } from '../../Hooks/useMissions';

export const MalformedMissionsBanner = ({ style }) => {
  const { t } = useTranslation();
  const count = useMalformedMissionCount();
  if (count === 0) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="alert-outline"
      message={t('today.malformed', { count })}
      style={style}
    />
  );
};
