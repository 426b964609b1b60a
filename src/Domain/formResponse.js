import maxBy from 'lodash/maxBy';
import { AppError } from './errors';
import { getLatestFormResponse } from './missionDetails';

/** Below Firestore's 1 MiB for a document, and Android's 2 MB for a SQLite row. */
const MAX_FORM_BYTES = 900_000;
const MAX_BYTES_PER_CODE_UNIT = 3;

/** encodeURIComponent writes each UTF-8 byte as one character or one %XX escape. */
function countUtf8Bytes(text) {
  return encodeURIComponent(text).replace(/%../g, '_').length;
}

function isWithinSizeLimit(formRecord) {
  const json = JSON.stringify(formRecord);
  // A draft is checked on each keystroke, and counting bytes is rarely needed.
  return (
    json.length * MAX_BYTES_PER_CODE_UNIT <= MAX_FORM_BYTES ||
    countUtf8Bytes(json) <= MAX_FORM_BYTES
  );
}

/** `formRecord` is a draft or a response. */
export function assertFormSize(formRecord) {
  if (!isWithinSizeLimit(formRecord)) {
    throw new AppError(
      'formTooLarge',
      `Form is too large: missionId=${formRecord.missionId}, maxBytes=${MAX_FORM_BYTES}`,
    );
  }
}

/** Empties the `options` of a response that is too large. Its values hold the chosen ones. */
export function fitFormResponse(response) {
  if (isWithinSizeLimit(response)) {
    return response;
  }
  const fields = response.fields.map(field => ({ ...field, options: [] }));
  const reducedResponse = { ...response, fields };
  assertFormSize(reducedResponse);
  return reducedResponse;
}

/**
 * Returns the response that a manager sees, or null. Each driver counts `revision` from 1, so after
 * a reassignment only the responses of the last driver to submit are compared.
 */
export function getReviewedResponse(details) {
  const lastDriverId = maxBy(details.formResponses, 'submittedAt')?.driverId;
  const formResponses = details.formResponses.filter(
    response => response.driverId === lastDriverId,
  );
  return getLatestFormResponse({ formResponses });
}

/** Returns the latest response to the template that `mission` references now, or null. */
export function getTemplateResponse({ formTemplateId }, details) {
  const formResponses = details.formResponses.filter(
    response => response.templateId === formTemplateId,
  );
  return getLatestFormResponse({ formResponses });
}
