import { useTranslation } from 'react-i18next';
import { Avatar } from '../../Components/Avatar';
import { Banner } from '../../Components/Banner';
import { ListCard } from '../../Components/Card';
import { ListRow } from '../../Components/ListRow';
import { MissionItems } from '../../Components/Mission/MissionItems';
import { MissionNotes } from '../../Components/Mission/MissionNotes';
import { MissionSummaryCard } from '../../Components/Mission/MissionSummaryCard';
import { MissionProofs } from '../../Components/Proofs/MissionProofs';
import { SectionTitle } from '../../Components/SectionTitle';
import { listMissionItems } from '../../Domain/missionDetails';
import { OtherDriverProofs } from './OtherDriverProofs';
import { StatusTimeline } from './StatusTimeline';

/** A mission and everything that its drivers have sent, with no control that changes it. */
export const MissionReview = ({ mission, details, driverNamesById }) => {
  const { t } = useTranslation();
  const { statusEvents, attachments, formResponses } = details;
  const getDriverName = driverId =>
    driverNamesById[driverId] ?? t('fleet.unknownDriver');

  return (
    <>
      {mission.deleted && (
        <Banner
          tone="danger"
          icon="calendar-remove"
          title={t('mission.removedTitle')}
          message={t('fleet.review.removedMessage')}
        />
      )}
      <MissionSummaryCard mission={mission} />
      <MissionNotes mission={mission} />
      <ListCard>
        <ListRow
          leading={<Avatar name={getDriverName(mission.driverId)} size={40} />}
          title={getDriverName(mission.driverId)}
          subtitle={t('fleet.review.assignedDriver')}
        />
      </ListCard>
      <OtherDriverProofs
        mission={mission}
        details={details}
        getDriverName={getDriverName}
      />
      {statusEvents.length > 0 && (
        <>
          <SectionTitle>{t('fleet.review.timeline')}</SectionTitle>
          <StatusTimeline
            mission={mission}
            statusEvents={statusEvents}
            getDriverName={getDriverName}
          />
        </>
      )}
      {listMissionItems(details).length > 0 && (
        <SectionTitle>{t('fleet.review.items')}</SectionTitle>
      )}
      <MissionItems mission={mission} details={details} />
      <MissionProofs mission={mission} details={details} />
      {attachments.length + formResponses.length === 0 && (
        <ListCard>
          <ListRow
            icon="image-outline"
            tone="neutral"
            title={t('fleet.review.noProofTitle')}
            subtitle={t('fleet.review.noProofMessage')}
          />
        </ListCard>
      )}
    </>
  );
};
