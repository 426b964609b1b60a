import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../Components/ActionBar';
import { Banner } from '../../Components/Banner';
import { MissionItems } from '../../Components/Mission/MissionItems';
import { MissionNotes } from '../../Components/Mission/MissionNotes';
import { MissionSummaryCard } from '../../Components/Mission/MissionSummaryCard';
import { MissionProofs } from '../../Components/Proofs/MissionProofs';
import { Screen, ScreenContent } from '../../Components/Screen';
import { ScreenHeader } from '../../Components/ScreenHeader';
import { SyncBadge } from '../../Components/SyncBadge';
import { isClosedStatus } from '../../Domain/missionStatus';
import { useMission, useMissionDetails } from '../../Hooks/useMissions';
import { CompletionBanner } from './CompletionBanner';
import { ContactActions } from './ContactActions';
import { NextMissionAction } from './NextMissionAction';
import { ProofTiles } from './ProofTiles';
import { StatusActions } from './StatusActions';
import { StatusSteps } from './StatusSteps';

export const MissionDetailScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const mission = useMission(route.params.missionId);
  const details = useMissionDetails(route.params.missionId);
  const isOpen = !mission.deleted && !isClosedStatus(mission.status);

  const openScanner = () =>
    navigation.navigate('Scanner', { missionId: mission.id });

  return (
    <Screen>
      <ScreenHeader
        title={t('mission.title', { sequence: mission.sequence })}
        trailing={<SyncBadge isCompact />}
      />
      <ScreenContent>
        {mission.deleted && (
          <Banner
            tone="danger"
            icon="calendar-remove"
            title={t('mission.removedTitle')}
            message={t('mission.removedMessage')}
          />
        )}
        <MissionSummaryCard mission={mission}>
          {!mission.deleted && <ContactActions mission={mission} />}
        </MissionSummaryCard>
        {mission.status === 'completed' && (
          <CompletionBanner details={details} />
        )}
        <MissionNotes mission={mission} />
        <MissionItems
          mission={mission}
          details={details}
          onScan={isOpen ? openScanner : undefined}
        />
        {!mission.deleted && (
          <StatusSteps mission={mission} statusEvents={details.statusEvents} />
        )}
        <MissionProofs mission={mission} details={details} />
      </ScreenContent>
      <ActionBar>
        {!mission.deleted && <ProofTiles mission={mission} details={details} />}
        {isOpen ? (
          <StatusActions mission={mission} details={details} />
        ) : (
          <NextMissionAction />
        )}
      </ActionBar>
    </Screen>
  );
};
