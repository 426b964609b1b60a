import { listAttachmentsOfKind, listMissionItems } from './missionDetails';

export function isFormSubmitted(mission, { formResponses }) {
  return formResponses.some(
    response => response.templateId === mission.formTemplateId,
  );
}

export function hasSignature(details) {
  return listAttachmentsOfKind(details, 'signature').length > 0;
}

/** Returns `{ type: 'item', item }`, `{ type: 'form' }` and `{ type: 'signature' }` entries. */
export function listCompletionBlockers(mission, details) {
  const blockers = listMissionItems(details)
    .filter(item => !item.extra && item.scannedAt === null)
    .map(item => ({ type: 'item', item }));

  if (mission.formTemplateId !== null && !isFormSubmitted(mission, details)) {
    blockers.push({ type: 'form' });
  }
  if (mission.signatureRequired && !hasSignature(details)) {
    blockers.push({ type: 'signature' });
  }
  return blockers;
}
