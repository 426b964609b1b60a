import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../Components/ActionBar';
import { Button } from '../../Components/Button';
import { ListCard } from '../../Components/Card';
import { ListRow } from '../../Components/ListRow';
import { Screen, ScreenContent } from '../../Components/Screen';
import { ScreenHeader } from '../../Components/ScreenHeader';
import { SectionTitle } from '../../Components/SectionTitle';
import { useAccount } from '../../Hooks/useSession';
import { TrackingStatusRow } from '../Tracking/TrackingStatusRow';
import { useTrackingAction } from '../Tracking/useTrackingAction';
import { CollectedData } from './CollectedData';
import { RightsRow } from './RightsRow';

const NEVER_COLLECTED_ICONS = {
  location: 'eye-off-outline',
  phoneData: 'cancel',
};

export const YourDataScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { employer } = useAccount();
  const trackingAction = useTrackingAction();
  const doneAction = {
    title: t('common.done'),
    onPress: () => navigation.goBack(),
  };

  return (
    <Screen>
      <ScreenHeader title={t('yourData.title')} />
      <ScreenContent>
        <ListCard>
          <TrackingStatusRow />
        </ListCard>
        <SectionTitle>
          {t('yourData.collectedToday', {
            employerName: employer.name || t('yourData.unnamedEmployer'),
          })}
        </SectionTitle>
        <CollectedData employer={employer} />
        <SectionTitle>{t('yourData.neverCollected')}</SectionTitle>
        <ListCard>
          {Object.entries(NEVER_COLLECTED_ICONS).map(([key, icon]) => (
            <ListRow
              key={key}
              icon={icon}
              tone="neutral"
              title={t(`yourData.never.${key}`)}
            />
          ))}
        </ListCard>
        <ListCard>
          <RightsRow />
        </ListCard>
      </ScreenContent>
      <ActionBar>
        <Button variant="secondary" {...(trackingAction ?? doneAction)} />
      </ActionBar>
    </Screen>
  );
};
