import { logger } from 'firebase-functions';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { MEDIA_DIRECTORY } from '../common/parameters';
import { listEmployerIds, runPurge } from './purge';

export const purgeExpiredData = onSchedule(
  {
    schedule: 'every day 03:30',
    timeZone: 'Europe/Paris',
    memory: '1GiB',
    // A run that fails or times out is retried, and continues with what is left.
    timeoutSeconds: 1800,
    retryCount: 5,
    minBackoffSeconds: 60,
  },
  async () => {
    const { counts, failures } = await runPurge({
      employerIds: await listEmployerIds(),
      nowMs: Date.now(),
      mediaDirectory: MEDIA_DIRECTORY.value(),
    });
    logger.info('Purge ended', { counts });
    if (failures.length > 0) {
      throw new Error(`Purge failed: failures=${JSON.stringify(failures)}`);
    }
  },
);
