/** Each label is `{ symbology, text }`, or the text of a Code 128 label. No label clears the view. */
export function holdLabels(phone, ...labels) {
  const heldLabels = labels.map(label =>
    label.text ? label : { symbology: 'code128', text: label },
  );
  return phone.setControls({ heldLabels });
}

export async function scanItem(phone, { code, label }) {
  await holdLabels(phone, code);
  await phone.showsText(phone.t('scanner.match.title', { label }));
}

export async function typeCode(phone, code) {
  await phone.getField(phone.t('scanner.codeField')).fill(code);
  await phone.pressButton(phone.t('scanner.checkCode'));
}
