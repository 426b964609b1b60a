import { useEffect, useState } from 'react';
import { MAX_PHOTO_COUNT } from '../../Domain/limits';
import { useControllers } from '../../Hooks/useRuntime';

/** Returns the photo count at which the shutter is disabled. Saving checks the limit again. */
export const usePhotoLimit = ({ missionId, fieldKey }) => {
  const { attachments } = useControllers();
  const [photoLimit, setPhotoLimit] = useState(MAX_PHOTO_COUNT);

  useEffect(() => {
    attachments
      .getPhotoLimit({ missionId, fieldKey })
      .catch(() => MAX_PHOTO_COUNT)
      .then(setPhotoLimit);
  }, [attachments, missionId, fieldKey]);

  return photoLimit;
};
