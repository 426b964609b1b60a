const listCompleted = missionCount => Array(missionCount).fill('completed');

/**
 * The drivers whose phones are simulated. `statuses` are those of their first missions, and
 * `position` is their last report, made at their current mission.
 */
export const SIMULATED_DRIVERS = [
  {
    id: 'karim.bensaid',
    displayName: 'Karim Bensaïd',
    route: { missionCount: 12, elapsedSlotCount: 6, firstCustomerIndex: 44 },
    statuses: [...listCompleted(2), 'failed', 'in_progress'],
    position: { ageMs: 24 * 60_000 },
  },
  {
    id: 'thomas.nguyen',
    displayName: 'Thomas Nguyen',
    route: { missionCount: 16, elapsedSlotCount: 9, firstCustomerIndex: 61 },
    statuses: [
      ...listCompleted(4),
      'partial',
      ...listCompleted(4),
      'in_progress',
    ],
    position: {},
  },
  {
    id: 'awa.diallo',
    displayName: 'Awa Diallo',
    route: { missionCount: 13, elapsedSlotCount: 5, firstCustomerIndex: 30 },
    statuses: listCompleted(5),
    position: { trackingState: 'paused' },
  },
  {
    id: 'paul.roussel',
    displayName: 'Paul Roussel',
    route: { missionCount: 10, elapsedSlotCount: 7, firstCustomerIndex: 87 },
    statuses: ['completed', 'partial', ...listCompleted(5), 'arrived'],
    position: {},
  },
  {
    id: 'manon.girard',
    displayName: 'Manon Girard',
    route: { missionCount: 3, elapsedSlotCount: 4, firstCustomerIndex: 78 },
    statuses: listCompleted(3),
    position: { trackingState: 'finished' },
  },
];
