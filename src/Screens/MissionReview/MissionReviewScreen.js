import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../../Components/EmptyState';
import { ResourcePlaceholder } from '../../Components/Fleet/ResourcePlaceholder';
import { StaleDataBanner } from '../../Components/Fleet/StaleDataBanner';
import { Screen, ScreenContent } from '../../Components/Screen';
import { ScreenHeader } from '../../Components/ScreenHeader';
import { useMissionReview } from '../../Hooks/useFleet';
import { SCREEN_MARGIN } from '../../Themes/metrics';
import { MissionReview } from './MissionReview';

export const MissionReviewScreen = ({ route }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const review = useMissionReview(route.params.missionId);
  const mission = review.data?.mission;

  return (
    <Screen>
      <ScreenHeader
        title={
          mission
            ? t('mission.title', { sequence: mission.sequence })
            : t('fleet.review.title')
        }
      />
      <ScreenContent
        contentStyle={{ paddingBottom: SCREEN_MARGIN + insets.bottom }}
        refreshControl={
          <RefreshControl
            refreshing={review.refresh.isRunning}
            onRefresh={review.refresh.run}
          />
        }
      >
        <StaleDataBanner resource={review} />
        {!review.data && <ResourcePlaceholder resource={review} />}
        {mission && <MissionReview {...review.data} />}
        {mission === null && (
          <EmptyState
            icon="calendar-remove"
            title={t('fleet.review.unavailableTitle')}
            message={t('fleet.review.unavailableMessage')}
          />
        )}
      </ScreenContent>
    </Screen>
  );
};
