import { Linking, Platform } from 'react-native';
import { AppError } from '../Domain/errors';

async function openLink(scheme, target) {
  try {
    await Linking.openURL(`${scheme}:${target}`);
  } catch {
    // The cause is dropped: its message quotes the customer's number or position.
    throw new AppError(
      'linkUnsupported',
      `No app opens the link: scheme=${scheme}`,
    );
  }
}

/** Accepts printed forms such as `06.12.34.56.78` and `+33 (0)6 12 34 56 78`. */
function openPhoneNumber(phoneNumber) {
  return openLink('tel', phoneNumber.replace(/(?!^)\(0\)|[^\d+]/g, ''));
}

function openCoordinates({ lat, lon }) {
  return Platform.OS === 'ios'
    ? openLink('maps', `?daddr=${lat},${lon}`)
    : openLink('geo', `${lat},${lon}?q=${lat},${lon}`);
}

function openEmail(address) {
  return openLink('mailto', encodeURIComponent(address).replace('%40', '@'));
}

export const linking = { openPhoneNumber, openCoordinates, openEmail };
