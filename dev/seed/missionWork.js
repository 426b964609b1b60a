import { randomUUID } from 'node:crypto';
import { isClosedStatus } from '../../src/Domain/missionStatus';
import { saveAttachment, saveMissionRecord } from './driverWrites';
import { DELIVERY_CHECK_TEMPLATE } from './formTemplates';
import { drawPhoto, drawSignature, VOICE_NOTE } from './proofFiles';

const STEP_DURATION_MS = 4 * 60_000;
const SIGNER_NAMES = ['Camille Roy', 'Julien Fabre', 'Sofia Marques'];

/** The statuses that lead to each status, starting after `planned`. */
const STATUS_PATHS = {
  planned: [],
  arrived: ['arrived'],
  in_progress: ['arrived', 'in_progress'],
  completed: ['arrived', 'in_progress', 'completed'],
  partial: ['arrived', 'in_progress', 'partial'],
  failed: ['arrived', 'failed'],
};

const STATUS_REASONS = {
  partial: 'Article manquant : un colis n’était pas dans le véhicule.',
  failed: 'Client absent : avis de passage déposé.',
};

export function getStatusFields(status) {
  return { status, statusReason: STATUS_REASONS[status] ?? null };
}

/** A partial delivery lacks its first item, has its codes typed and has one extra item. */
function listScans({ status, items }) {
  const scans = items.map(({ id, code, label }) => ({
    itemId: id,
    code,
    label,
    extra: false,
    entryMethod: 'camera',
  }));
  if (status === 'completed') {
    return scans;
  }
  const extraScan = {
    itemId: randomUUID(),
    code: 'RET-88214',
    label: 'Retour client',
    extra: true,
    entryMethod: 'camera',
  };
  return [
    ...scans.slice(1).map(scan => ({ ...scan, entryMethod: 'manual' })),
    extraScan,
  ];
}

async function saveHandOver(mission, at) {
  for (const scan of listScans(mission)) {
    await saveMissionRecord('itemScans', mission, { ...scan, scannedAt: at });
  }
  if (mission.formTemplateId) {
    await saveMissionRecord('formResponses', mission, {
      templateId: mission.formTemplateId,
      templateVersion: DELIVERY_CHECK_TEMPLATE.version,
      revision: 1,
      fields: DELIVERY_CHECK_TEMPLATE.fields,
      values: { temperature: 4.5, isIntact: true, recipient: 'Le client' },
      submittedAt: at,
    });
  }
  if (mission.signatureRequired) {
    await saveAttachment(mission, {
      kind: 'signature',
      ...drawSignature(SIGNER_NAMES[mission.sequence % SIGNER_NAMES.length]),
      createdAt: at,
    });
  }
}

async function saveProofs(mission, at) {
  const attachments = [{ kind: 'photo', content: drawPhoto(1) }];
  if (mission.status !== 'completed' || mission.formTemplateId) {
    attachments.push(
      { kind: 'photo', content: drawPhoto(1.9) },
      { kind: 'voice', ...VOICE_NOTE },
    );
  }
  for (const attachment of attachments) {
    await saveAttachment(mission, { ...attachment, createdAt: at });
  }
  if (mission.status !== 'failed') {
    await saveHandOver(mission, at);
  }
}

/** Saves one status event of a delivery, and its proofs when the event closes it. */
export async function saveMissionStep(mission, { from, to, at }) {
  const { statusReason: reason } = getStatusFields(to);
  if (isClosedStatus(to)) {
    await saveProofs({ ...mission, status: to }, at);
  }
  await saveMissionRecord('statusEvents', mission, {
    from,
    to,
    reason,
    at,
    lat: mission.lat,
    lon: mission.lon,
  });
}

/** Saves the steps that led to a delivery's status: from its slot's start, and never in the future. */
export async function saveMissionHistory(mission) {
  const statuses = STATUS_PATHS[mission.status];
  const startMs = Math.min(
    mission.slotStart + STEP_DURATION_MS,
    Date.now() - statuses.length * STEP_DURATION_MS,
  );
  for (const [index, to] of statuses.entries()) {
    await saveMissionStep(mission, {
      from: statuses[index - 1] ?? 'planned',
      to,
      at: new Date(startMs + index * STEP_DURATION_MS),
    });
  }
}
