import fc from 'fast-check';
import {
  createItemIndex,
  findMatchingItem,
} from '../../src/Domain/barcodeMatching';

const GS = '\u001d';
const MEDICINE_CODE = `${GS}01030123456789021728013110LOT7${GS}21SN42`;
const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 1000 };

function isMatch(scannedCode, itemCode) {
  return (
    findMatchingItem(
      scannedCode,
      createItemIndex([{ code: itemCode, scannedAt: null }]),
    ) !== null
  );
}

function appendCheckDigit(digits) {
  const weightedSum = [...digits]
    .reverse()
    .reduce((sum, digit, index) => sum + digit * (index % 2 ? 1 : 3), 0);
  return `${digits}${(10 - (weightedSum % 10)) % 10}`;
}

const gtinArbitrary = fc
  .stringMatching(/^(\d{7}|\d{11,13})$/)
  .map(appendCheckDigit);
const gtinEncoderArbitrary = fc.constantFrom(
  gtin => gtin,
  gtin => `]E0${gtin}`,
  gtin => `01${gtin.padStart(14, '0')}`,
  gtin => `(17)280131(01)${gtin.padStart(14, '0')}`,
  gtin => `https://id.example/01/${gtin}`,
);

test.each([
  ['a UPC-A read as 12 digits', '036000291452', '0036000291452'],
  ['a UPC-A read as 13 digits', '0036000291452', '036000291452'],
  ['an EAN-8 padded to 14 digits', '96385074', '00000096385074'],
  [
    'an SSCC with a symbology prefix',
    ']C100376123450000010008',
    '376123450000010008',
  ],
  [
    'an SSCC typed as printed',
    '(00) 3 76123450 00001000 8',
    '376123450000010008',
  ],
  ['a GTIN inside an element string', MEDICINE_CODE, '3012345678902'],
  ['the expected serial number', MEDICINE_CODE, '(01)03012345678902(21)SN42'],
  ['the expected lot', MEDICINE_CODE, '(10)LOT7(01)03012345678902'],
  [
    'identifiers in another order',
    `]d221SN42${GS}0103012345678902`,
    '(01)03012345678902(21)SN42',
  ],
  [
    'an element string without its separators',
    '01030123456789021728013110LOT721SN42',
    MEDICINE_CODE,
  ],
  [
    'a Digital Link',
    'https://id.example/shop/01/03012345678902/21/SN%2F42?17=280131',
    '(01)03012345678902(21)SN/42',
  ],
  [
    'a Digital Link as the expected code',
    MEDICINE_CODE,
    'https://id.example/01/3012345678902/10/LOT7',
  ],
  ['surrounding whitespace', ' JL-20481-01\r\n', 'JL-20481-01'],
  ['another letter case', 'jl-20481-01', 'JL-20481-01'],
  ['typed digit groups', '3 760123 450027', '3760123450027'],
  ['typed digit groups of a code that is not a GTIN', '12 345', '12345'],
  [
    'an SSCC typed without parentheses',
    '00 3 76123450 00001000 8',
    '376123450000010008',
  ],
  [
    'a carrier number typed as printed',
    '1Z 999 AA1 01 2345 6784',
    '1Z999AA10123456784',
  ],
  ['a carrier number stored as printed', '6A12345678901', '6A 1234567890 1'],
  [
    'an element string stored without its separators',
    MEDICINE_CODE,
    '01030123456789021728013110LOT721SN42',
  ],
  [
    'a Digital Link with a malformed non-GS1 parameter',
    'https://id.example/01/03012345678902/?discount=10%',
    '3012345678902',
  ],
])('matches %s', (_description, scannedCode, itemCode) => {
  expect(isMatch(scannedCode, itemCode)).toBe(true);
});

test.each([
  ['another serial number', MEDICINE_CODE, '(01)03012345678902(21)SN43'],
  [
    'a serial number in another case',
    '(01)03012345678902(21)sn42',
    '(01)03012345678902(21)SN42',
  ],
  ['another lot', MEDICINE_CODE, '(01)03012345678902(10)LOT8'],
  [
    'a bare GTIN when a serial number is expected',
    '3012345678902',
    '(01)03012345678902(21)SN42',
  ],
  [
    'the GTIN of a parcel that has an SSCC',
    '3012345678902',
    '(00)376123450000010008(01)03012345678902',
  ],
  ['leading zeros of a code that is not a GTIN', '0067', '67'],
  ['leading zeros with a wrong check digit', '036000291453', '0036000291453'],
  ['a longer code', 'JL-20481-011', 'JL-20481-01'],
  ['a shorter code', 'JL-20481-0', 'JL-20481-01'],
  [
    'a URL that merely contains the GTIN',
    'https://shop.example/?next=/01/3012345678902',
    '3012345678902',
  ],
  [
    'the same characters in other elements',
    `010301234567890210121${GS}215`,
    '(01)03012345678902(10)1(21)215',
  ],
  [
    'two carrier numbers that start like the same SSCC',
    '007500109981234567858101250',
    '007500109981234567859101250',
  ],
  [
    'the GTIN of two parcels with invalid SSCCs',
    '(00)376123450000010009(01)03012345678902',
    '(00)376123450000010017(01)03012345678902',
  ],
  [
    'a code with two different GTINs',
    'https://id.example/01/03012345678902?01=00036000291452',
    '036000291452',
  ],
  [
    'two URLs that only resemble a Digital Link',
    'https://track.example/2027/01/96385074/parcel/2',
    'https://track.example/2027/01/96385074/parcel/1',
  ],
  ['references with spaces at different positions', 'PAL 1 12', 'PAL 11 2'],
  ['two codes that are empty once stripped', ']C1', ' '],
])('does not match %s', (_description, scannedCode, itemCode) => {
  expect(isMatch(scannedCode, itemCode)).toBe(false);
});

test('prefers an exact match to a normalised one', () => {
  const items = [
    { code: 'abc', scannedAt: null },
    { code: 'ABC', scannedAt: 1 },
  ];

  expect(findMatchingItem('ABC', createItemIndex(items))).toBe(items[1]);
});

test('prefers an unscanned item among items that share a code', () => {
  const items = [
    { code: 'ABC', scannedAt: 1 },
    { code: 'ABC', scannedAt: null },
  ];

  expect(findMatchingItem('ABC', createItemIndex(items))).toBe(items[1]);
});

test('never throws, whatever the scanned and expected codes', () => {
  const fragment = fc.oneof(
    fc.string({ unit: 'binary' }),
    gtinArbitrary,
    fc.constantFrom(
      GS,
      ']C1',
      '01',
      '00',
      '17',
      '21',
      '(01)',
      '(21)',
      'https://a/01/',
      '/21/',
      '%',
      '?',
      '__proto__',
    ),
  );
  const code = fc
    .array(fragment, { maxLength: 6 })
    .map(fragments => fragments.join(''));

  fc.assert(
    fc.property(code, code, (scannedCode, itemCode) => {
      expect(() => isMatch(scannedCode, itemCode)).not.toThrow();
    }),
    PROPERTY_OPTIONS,
  );
});

test('pairs two GTINs, in any encoding, only when they are the same number', () => {
  // With so few free digits, pairs are often equal or differ only by padding or by one position.
  const closeGtin = fc
    .stringMatching(/^[01](0{4}|0{8,10})[01]{2}$/)
    .map(appendCheckDigit);
  const gtin = fc.oneof(gtinArbitrary, closeGtin);

  fc.assert(
    fc.property(
      gtin,
      gtin,
      gtinEncoderArbitrary,
      gtinEncoderArbitrary,
      (scannedGtin, itemGtin, encodeScanned, encodeItem) => {
        expect(isMatch(encodeScanned(scannedGtin), encodeItem(itemGtin))).toBe(
          Number(scannedGtin) === Number(itemGtin),
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});
