import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { getErrorCode } from '../Domain/errors';
import { selectQueueRevision } from '../Redux/syncSlice';
import { useNowMs } from './useNowMs';
import { useControllers } from './useRuntime';

/** Returns `{ counts, errorCode }` for today. Both are null until the first read ends. */
export const useCollectedCounts = () => {
  const { privacy } = useControllers();
  const queueRevision = useSelector(selectQueueRevision);
  const nowMs = useNowMs();
  const [result, setResult] = useState({ counts: null, errorCode: null });

  useEffect(() => {
    privacy.countCollectedData().then(
      counts => setResult({ counts, errorCode: null }),
      error => setResult({ counts: null, errorCode: getErrorCode(error) }),
    );
  }, [privacy, queueRevision, nowMs]);

  return result;
};
