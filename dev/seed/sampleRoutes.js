import times from 'lodash/times';
import { buildMission } from './builders';
import { INSTRUCTIONS } from './sampleText';

const COOL_BOX = { code: '3760123450027', label: 'Glacière' };
const MAX_SLOT_COUNT = 16;

/** A delivery round whose first `elapsedSlotCount` half hours are already past. */
export function buildDeliveryRoute({
  missionCount,
  elapsedSlotCount = 0,
  firstCustomerIndex = 0,
  formTemplateId = null,
  ...owners
}) {
  const missionsPerSlot = Math.ceil(missionCount / MAX_SLOT_COUNT);
  return times(missionCount, index => {
    const customerIndex = firstCustomerIndex + index;
    const parcelCount = 1 + (index % 3);
    const parcels = times(parcelCount, parcelIndex => ({
      code: `JL-${20477 + customerIndex}-0${parcelIndex + 1}`,
      label: `Colis ${parcelIndex + 1} sur ${parcelCount}`,
    }));
    const isChilled = index % 6 === 4;

    return buildMission({
      ...owners,
      sequence: index + 1,
      slotIndex: Math.floor(index / missionsPerSlot) - elapsedSlotCount,
      customerIndex,
      instructions: INSTRUCTIONS[index % INSTRUCTIONS.length],
      signatureRequired: index % 2 === 0,
      formTemplateId: isChilled ? formTemplateId : null,
      items: isChilled ? [...parcels, COOL_BOX] : parcels,
    });
  });
}

export function buildServiceRoute({
  missionCount,
  firstCustomerIndex = 0,
  ...missionFields
}) {
  return times(missionCount, index =>
    buildMission({
      ...missionFields,
      sequence: index + 1,
      slotIndex: index * 2,
      customerIndex: firstCustomerIndex + index,
      instructions:
        'Entretien de la pompe à chaleur. Demander le badge d’accès à l’accueil.',
      signatureRequired: true,
      items: [{ code: `PAC-${7310 + index}`, label: 'Pompe à chaleur' }],
    }),
  );
}
