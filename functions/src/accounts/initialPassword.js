import { randomInt } from 'node:crypto';
import times from 'lodash/times';

// Lower-case letters without the look-alikes i, l, o and v. 20 of these 22 give 89 bits.
const ALPHABET = 'abcdefghjkmnpqrstuwxyz';
const GROUP_COUNT = 5;
const GROUP_LENGTH = 4;

function generateGroup() {
  return times(GROUP_LENGTH, () => ALPHABET[randomInt(ALPHABET.length)]).join(
    '',
  );
}

export function generateInitialPassword() {
  return times(GROUP_COUNT, generateGroup).join('-');
}
