function getMissionCards({ page }) {
  return page.getByTestId('mission-card').filter({ visible: true });
}

/** Returns the text of each rendered mission card, from top to bottom. */
export function listMissionCards(phone) {
  return getMissionCards(phone).evaluateAll(cards =>
    cards
      .sort(
        (first, second) =>
          first.getBoundingClientRect().y - second.getBoundingClientRect().y,
      )
      .map(card => card.innerText),
  );
}

export function openMission(phone, { customerName }) {
  return getMissionCards(phone)
    .filter({ hasText: customerName })
    .first()
    .click();
}

export async function pressStatuses(phone, ...statuses) {
  for (const status of statuses) {
    await phone.pressButton(phone.t(`statusAction.${status}`));
  }
}

/** `tileName` is 'scan', 'photo', 'voiceNote', 'form' or 'signature'. */
export function openTile(phone, tileName) {
  return phone.pressButton(new RegExp(`^${phone.t(`tiles.${tileName}`)}(,|$)`));
}

export function goBack(phone) {
  return phone.pressButton(phone.t('common.back'));
}
