import uuid from 'react-native-uuid';
import {
  buildFormDraftDelete,
  buildFormDraftUpsert,
  getFormDraftInputs,
} from '../Database/formDraftsTable';
import { AppError } from '../Domain/errors';
import { listFormFields, parseFormInputs } from '../Domain/formFields';
import { assertFormSize, fitFormResponse } from '../Domain/formResponse';
import { getLatestFormResponse } from '../Domain/missionDetails';
import { selectMissionDetails } from '../Redux/missionsSlice';
import { assertMissionOpen } from './missionGuards';

export function createFormController(scope, { sync }) {
  const { clock, database } = scope.services;

  function getTemplate(missionId) {
    const { formTemplate } = selectMissionDetails(scope.getState(), missionId);
    if (!formTemplate) {
      throw new AppError(
        'formMissing',
        `Mission has no form template: missionId=${missionId}`,
      );
    }
    return formTemplate;
  }

  /** Rejects with `formMissing` when the server has no usable template either. */
  async function downloadTemplate(missionId) {
    await sync.refreshRoute();
    return getTemplate(missionId);
  }

  /** Returns the inputs by field key, or null when there is no draft. */
  async function loadDraft(missionId) {
    const templateId = getTemplate(missionId).id;
    // The lock lets the saves of a screen that has just closed finish first.
    return scope.runExclusive(() =>
      getFormDraftInputs(database, { missionId, templateId }),
    );
  }

  function saveDraft({ missionId, inputs }) {
    return scope.runExclusive(() => {
      assertMissionOpen(scope.getState(), missionId);
      const draft = {
        missionId,
        templateId: getTemplate(missionId).id,
        inputs,
      };
      assertFormSize(draft);
      return database.executeBatch([buildFormDraftUpsert(draft)]);
    });
  }

  function deleteDraft(missionId) {
    return scope.runExclusive(() =>
      database.executeBatch([buildFormDraftDelete(missionId)]),
    );
  }

  function buildResponse({ missionId, inputs }) {
    assertMissionOpen(scope.getState(), missionId);
    const template = getTemplate(missionId);
    const details = selectMissionDetails(scope.getState(), missionId);
    const fields = listFormFields(template);
    return fitFormResponse({
      id: uuid.v4(),
      missionId,
      templateId: template.id,
      templateVersion: template.version,
      revision: (getLatestFormResponse(details)?.revision ?? 0) + 1,
      fields,
      values: parseFormInputs(fields, inputs),
      submittedAt: clock.now(),
    });
  }

  /**
   * `inputs` has the keys of `listFormFields`. Each submission is a new record; the highest
   * `revision` is the answer.
   */
  async function submitForm({ missionId, inputs }) {
    const response = await sync.queue.enqueueRecord('formResponses', () =>
      buildResponse({ missionId, inputs }),
    );
    await scope.runInBackground(() => deleteDraft(missionId));
    return response;
  }

  return { downloadTemplate, loadDraft, saveDraft, deleteDraft, submitForm };
}
