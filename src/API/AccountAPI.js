import { updatePassword } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';

export function createAccountAPI(client) {
  const { functions } = client.firebase;

  async function requestPasswordReset(email) {
    await client.sendPublicRequest(() =>
      httpsCallable(functions, 'requestPasswordReset')({ email }),
    );
  }

  return {
    requestPasswordReset,
    /** Auth accepts this only shortly after a sign-in. It ends the user's other sessions. */
    setPassword: password =>
      client.sendRequest(authUser => updatePassword(authUser, password)),
    /** Has the server check whether the password has changed. Returns `{ hasInitialPassword }`. */
    refreshPasswordState: () => client.callFunction('refreshPasswordState'),
  };
}
