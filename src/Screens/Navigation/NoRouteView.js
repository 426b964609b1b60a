import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../Components/ActionBar';
import { Banner } from '../../Components/Banner';
import { Button } from '../../Components/Button';
import { EmptyState } from '../../Components/EmptyState';
import { MissionSummaryCard } from '../../Components/Mission/MissionSummaryCard';
import { Screen, ScreenContent } from '../../Components/Screen';
import { ScreenHeader } from '../../Components/ScreenHeader';
import { useServices } from '../../Hooks/useRuntime';
import { useOpenCoordinates } from './useOpenCoordinates';

// The problems with their own title and message. Any other is an error code.
const PROBLEM_ICONS = {
  locationDenied: 'map-marker-off-outline',
  signalLost: 'crosshairs-question',
  offline: 'cloud-off-outline',
};

function describeProblem(problemCode, t) {
  const icon = PROBLEM_ICONS[problemCode];
  return icon
    ? {
        icon,
        title: t(`guidance.${problemCode}.title`),
        message: t(`guidance.${problemCode}.message`),
      }
    : {
        icon: 'sign-direction-remove',
        title: t('guidance.noRouteTitle'),
        message: t(`errors.${problemCode}`),
      };
}

/** Replaces the map when there is no route: the reason, the address and a way to another app. */
export const NoRouteView = ({ guidance, mission }) => {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const { openCoordinates, truckWarning } = useOpenCoordinates(mission);
  const isLocationDenied = guidance.problemCode === 'locationDenied';

  return (
    <Screen>
      <ScreenHeader title={t('guidance.title')} />
      <ScreenContent>
        <MissionSummaryCard mission={mission} />
        <EmptyState
          tone="warning"
          {...describeProblem(guidance.problemCode, t)}
        />
      </ScreenContent>
      <ActionBar>
        {truckWarning && (
          <Banner tone="warning" icon="truck-alert" message={truckWarning} />
        )}
        <Button
          variant={isLocationDenied ? 'secondary' : 'primary'}
          icon="open-in-new"
          title={t('guidance.openCoordinates')}
          onPress={openCoordinates}
        />
        {isLocationDenied ? (
          <Button
            icon="cog-outline"
            title={t('common.openSettings')}
            onPress={() => permissions.openSettings()}
          />
        ) : (
          <Button
            variant="secondary"
            icon="refresh"
            title={t('common.tryAgain')}
            disabled={!guidance.fix}
            isLoading={guidance.isRequesting}
            onPress={guidance.requestRoute}
          />
        )}
      </ActionBar>
    </Screen>
  );
};
