import { useCallback, useEffect, useState } from 'react';
import { useControllers, useServices } from '../../Hooks/useRuntime';

const RETRY_DELAY_MS = 15_000;

/**
 * Returns the image `source` of an attachment, null while it has none. A first failure may be an
 * expired URL, so a new one is fetched at once; after that `hasFailed` is true between retries.
 */
export const useImageSource = ({ localUri, remoteKey }) => {
  const { attachments } = useControllers();
  const { clock } = useServices();
  const [source, setSource] = useState(null);
  const [failureCount, setFailureCount] = useState(0);
  // The upload of a local file must not load its image again.
  const downloadKey = localUri ? null : remoteKey;

  const reportFailure = useCallback(() => {
    setSource(null);
    setFailureCount(count => count + 1);
  }, []);

  useEffect(() => {
    if (!localUri && !downloadKey) {
      return;
    }
    let isCurrent = true;
    const loadSource = () =>
      attachments.fetchMediaUri({ localUri, remoteKey: downloadKey }).then(
        uri => isCurrent && setSource({ uri }),
        () => isCurrent && reportFailure(),
      );
    let timerId = null;
    if (failureCount > 1) {
      timerId = clock.setTimeout(loadSource, RETRY_DELAY_MS);
    } else {
      loadSource();
    }
    return () => {
      isCurrent = false;
      clock.clearTimeout(timerId);
    };
  }, [attachments, clock, localUri, downloadKey, failureCount, reportFailure]);

  return { source, hasFailed: failureCount > 1, reportFailure };
};
