import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { BUTTON_WIDTHS, ButtonRow } from '../ButtonRow';

/** Drive to a mission, or open it. `onOpenScreen` receives a route name and its parameters. */
export const MissionShortcut = ({ mission, title, onOpenScreen }) => {
  const { t } = useTranslation();
  const routeParams = { missionId: mission.id };
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        icon="navigation-variant"
        aria-label={t('mission.navigateTo', { sequence: mission.sequence })}
        onPress={() => onOpenScreen('Navigation', routeParams)}
      />
      <Button
        title={title}
        style={BUTTON_WIDTHS.remaining}
        onPress={() => onOpenScreen('MissionDetail', routeParams)}
      />
    </ButtonRow>
  );
};
