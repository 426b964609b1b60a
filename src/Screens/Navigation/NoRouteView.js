import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../Components/ActionBar';
import { Banner } from '../../Components/Banner';
import { Button } from '../../Components/Button';
import { EmptyState } from '../../Components/EmptyState';
import { MissionSummaryCard } from '../../Components/Mission/MissionSummaryCard';
import { Screen, ScreenContent } from '../../Components/Screen';
import { ScreenHeader } from '../../Components/ScreenHeader';
import { useIsShortScreen } from '../../Hooks/useIsShortScreen';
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

/** Returns the Button props of what can solve the problem, or null when only waiting can. */
const useRecoveryButton = ({
  problemCode,
  fix,
  isRequesting,
  requestRoute,
}) => {
  const { t } = useTranslation();
  const { permissions } = useServices();

  if (problemCode === 'locationDenied') {
    return {
      icon: 'cog-outline',
      title: t('common.openSettings'),
      onPress: () => permissions.openSettings(),
    };
  }
  return (
    fix && {
      icon: 'refresh',
      title: t(isRequesting ? 'guidance.calculating.title' : 'common.tryAgain'),
      isLoading: isRequesting,
      onPress: requestRoute,
    }
  );
};

/** Replaces the map when there is no route: the reason, the address and a way to another app. */
export const NoRouteView = ({ guidance, mission }) => {
  const { t } = useTranslation();
  const isCompact = useIsShortScreen();
  const recoveryButton = useRecoveryButton(guidance);
  const { openCoordinates, truckWarning } = useOpenCoordinates(mission);

  const isLocationDenied = guidance.problemCode === 'locationDenied';
  const problem = {
    ...describeProblem(guidance.problemCode, t),
    tone: isLocationDenied ? 'warning' : 'accent',
  };
  const coordinatesButton = {
    icon: 'open-in-new',
    title: t('guidance.openCoordinates'),
    onPress: openCoordinates,
  };
  // On a short screen the recovery action is in the banner.
  const [primaryButton, secondaryButton] =
    isLocationDenied && !isCompact
      ? [recoveryButton, coordinatesButton]
      : [coordinatesButton, recoveryButton];

  return (
    <Screen>
      <ScreenHeader title={t('guidance.title')} />
      <ScreenContent>
        {isCompact && (
          <Banner
            {...problem}
            action={
              recoveryButton && {
                label: recoveryButton.title,
                onPress: recoveryButton.onPress,
              }
            }
          />
        )}
        <MissionSummaryCard mission={mission} />
        {!isCompact && <EmptyState {...problem} />}
      </ScreenContent>
      <ActionBar>
        {truckWarning && (
          <Banner tone="warning" icon="truck-alert" message={truckWarning} />
        )}
        {secondaryButton && !isCompact && (
          <Button variant="secondary" {...secondaryButton} />
        )}
        <Button {...primaryButton} />
      </ActionBar>
    </Screen>
  );
};
