import uuid from 'react-native-uuid';
import { getLatestFormResponse } from '../Domain/missionDetails';
import { selectMissionDetails } from '../Redux/missionsSlice';
import { assertMissionOpen } from './missionGuards';

export function createFormController(scope, { sync }) {
  /** Each submission is a new record; the highest `revision` is the answer. */
  function submitForm({ missionId, values }) {
    return sync.queue.enqueueRecord('formResponses', () => {
      assertMissionOpen(scope.getState(), missionId);
      const details = selectMissionDetails(scope.getState(), missionId);
      const { formTemplate } = details;
      return {
        id: uuid.v4(),
        missionId,
        templateId: formTemplate.id,
        templateVersion: formTemplate.version,
        revision: (getLatestFormResponse(details)?.revision ?? 0) + 1,
        fields: formTemplate.fields,
        values,
        submittedAt: scope.services.clock.now(),
      };
    });
  }

  return { submitForm };
}
