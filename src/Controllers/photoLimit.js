import { getFormDraftInputs } from '../Database/formDraftsTable';
import { listFormFields, readFieldInput } from '../Domain/formFields';
import { getTemplateResponse } from '../Domain/formResponse';
import { MAX_PHOTO_COUNT } from '../Domain/limits';
import { isClosedStatus } from '../Domain/missionStatus';
import { selectMission, selectMissionDetails } from '../Redux/missionsSlice';

/** Returns the keys of the required photo fields that have no photo yet. */
async function listMissingPhotoKeys(scope, missionId) {
  const mission = selectMission(scope.getState(), missionId);
  const details = selectMissionDetails(scope.getState(), missionId);
  if (!details.formTemplate || isClosedStatus(mission.status)) {
    return [];
  }
  const photoFields = listFormFields(details.formTemplate).filter(
    field => field.type === 'photo' && field.required,
  );
  const draftInputs = await getFormDraftInputs(scope.services.database, {
    missionId,
    templateId: details.formTemplate.id,
  });
  const inputs =
    draftInputs ?? getTemplateResponse(mission, details)?.values ?? {};
  return photoFields
    .filter(field => readFieldInput(field, inputs) === null)
    .map(field => field.key);
}

/**
 * Returns the photo count at which a mission refuses one more photo for `fieldKey`, or for no form
 * field. One of the 20 photos is reserved for each required photo field that is still empty.
 */
export async function getPhotoLimit(scope, { missionId, fieldKey }) {
  const missingKeys = await listMissingPhotoKeys(scope, missionId);
  return missingKeys.includes(fieldKey)
    ? MAX_PHOTO_COUNT
    : MAX_PHOTO_COUNT - missingKeys.length;
}
