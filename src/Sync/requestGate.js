import {
  getErrorCode,
  isAccessErrorCode,
  isTransportErrorCode,
} from '../Domain/errors';
import { accessLost, selectAccessErrorCode } from '../Redux/sessionSlice';

/** Decides whether an attempt can succeed, and learns from the outcome of each request. */
export function createRequestGate(scope, connectivity) {
  function isOpen() {
    return (
      scope.isOpen() &&
      connectivity.canSendRequests() &&
      selectAccessErrorCode(scope.getState()) === null
    );
  }

  async function observeRequest(sendRequest) {
    try {
      const result = await sendRequest();
      connectivity.reportSuccess();
      return result;
    } catch (error) {
      const errorCode = getErrorCode(error);
      if (isAccessErrorCode(errorCode)) {
        scope.dispatch(accessLost(errorCode));
      } else if (isTransportErrorCode(errorCode)) {
        connectivity.reportTransportFailure();
      }
      throw error;
    }
  }

  return { isOpen, observeRequest };
}
