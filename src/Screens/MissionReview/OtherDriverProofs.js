import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../Components/Banner';
import { getReviewedResponse } from '../../Domain/formResponse';

/** Returns `{ driverId, kind }` for each proof that the review shows. */
function listProofs(details) {
  const formResponse = getReviewedResponse(details);
  return [
    ...details.itemScans.map(({ driverId }) => ({ driverId, kind: 'scan' })),
    ...details.attachments,
    ...(formResponse
      ? [{ driverId: formResponse.driverId, kind: 'form' }]
      : []),
  ];
}

/** Names each driver, other than the assigned one, who captured proofs, and says which. */
export const OtherDriverProofs = ({ mission, details, getDriverName }) => {
  const { t } = useTranslation();
  const proofsByDriverId = groupBy(
    listProofs(details).filter(proof => proof.driverId !== mission.driverId),
    'driverId',
  );

  return Object.entries(proofsByDriverId).map(([driverId, proofs]) => (
    <Banner
      key={driverId}
      icon="account-switch-outline"
      title={t('fleet.review.capturedBy', { name: getDriverName(driverId) })}
      message={Object.entries(countBy(proofs, 'kind'))
        .map(([kind, count]) => t(`fleet.review.proofs.${kind}`, { count }))
        .join(', ')}
    />
  ));
};
