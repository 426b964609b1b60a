import keyBy from 'lodash/keyBy';
import { getSyncState } from '../../Components/Proofs/syncState';
import { useMissionReview } from '../../Hooks/useFleet';

/** Returns the latest records of one mission's `photos`, so that a manager sees a file arrive. */
export const useRefreshedPhotos = photos => {
  const review = useMissionReview(photos[0].missionId, {
    isEnabled: photos.some(photo => getSyncState(photo) === 'uploading'),
  });
  const attachmentsById = keyBy(review.data?.details?.attachments, 'id');
  return photos.map(photo => attachmentsById[photo.id] ?? photo);
};
