import { onDocumentWritten } from 'firebase-functions/v2/firestore';
import { HttpsError, onCall } from 'firebase-functions/v2/https';
import { beforeUserCreated } from 'firebase-functions/v2/identity';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { requireActiveUser } from '../common/callableGuards';
import {
  attemptDelivery,
  attemptDueDeliveries,
  DELIVERY_TIMEOUT_S,
} from './delivery';
import { enqueuePasswordReset } from './passwordReset';
import { updatePasswordState } from './passwordState';
import { handleUserWrite } from './provisioning';
import { SMTP_SECRETS } from './smtp';

const senderOptions = {
  secrets: SMTP_SECRETS,
  timeoutSeconds: DELIVERY_TIMEOUT_S,
};

export const provisionAccount = onDocumentWritten(
  {
    ...senderOptions,
    document: 'users/{userId}',
    retry: true,
    // A large import opens at most 20 SMTP connections at a time.
    maxInstances: 2,
    concurrency: 10,
  },
  ({ params, data }) =>
    handleUserWrite(
      {
        userId: params.userId,
        before: data.before.data(),
        after: data.after.data(),
      },
      Date.now(),
    ),
);

export const retryEmailDeliveries = onSchedule(
  { ...senderOptions, schedule: 'every 1 minutes' },
  () => attemptDueDeliveries(Date.now()),
);

export const requestPasswordReset = onCall({ maxInstances: 2 }, request =>
  enqueuePasswordReset(request.data, Date.now()),
);

export const sendPasswordReset = onDocumentWritten(
  { ...senderOptions, document: 'passwordResetRequests/{emailHash}' },
  async ({ data }) => {
    const userId = data.after.data()?.userId;
    if (userId) {
      await attemptDelivery({ userId, kind: 'passwordReset' }, Date.now());
    }
  },
);

export const refreshPasswordState = onCall(async request =>
  updatePasswordState(await requireActiveUser(request)),
);

/** Auth runs this for every sign-up through its public API, and not for the Admin SDK. */
export const rejectSignUp = beforeUserCreated(() => {
  throw new HttpsError(
    'permission-denied',
    'Accounts are created by the employer',
  );
});
