import times from 'lodash/times';
import { readUserFile } from '../../admin/accounts/userFile';
import { createTemporaryFile } from '../helpers/temporaryFile';

const HEADER =
  'email;displayName;badgeNumber;badgeValidUntil;vehicleProfile;truckHeightM;truckWeightT';
const ROW = 'chloe@example.fr;Chloé Lecœur;0067;2028-02-01;truck;3.8;19';
const CLEAN_FILE = `${HEADER}\n${ROW}\n`;

const EXPECTED_USER = {
  email: 'chloe@example.fr',
  role: 'driver',
  displayName: 'Chloé Lecœur',
  employerId: 'valmont',
  badgeNumber: '0067',
  badgePhotoUrl: null,
  badgeValidUntil: '2028-02-01',
  vehicleProfile: 'truck',
  truckHeightM: 3.8,
  truckWeightT: 19,
};

async function readUsers(content) {
  const { rows } = await readUserFile(
    await createTemporaryFile('users.csv', content),
    'valmont',
  );
  return rows.map(row => row.user);
}

function reverseColumns(line) {
  return line.split(';').reverse().join(';');
}

test.each([
  ['semicolons', CLEAN_FILE],
  ['commas', CLEAN_FILE.replaceAll(';', ',')],
  ['tabs', CLEAN_FILE.replaceAll(';', '\t')],
  ['a byte order mark', `\uFEFF${CLEAN_FILE}`],
  ['UTF-16', Buffer.from(`\uFEFF${CLEAN_FILE}`, 'utf16le')],
  ['Windows-1252', Buffer.from(CLEAN_FILE.replace('œ', '\x9C'), 'latin1')],
  ['decomposed accents', CLEAN_FILE.normalize('NFD')],
  ['CRLF', CLEAN_FILE.replaceAll('\n', '\r\n')],
  ['blank rows', `\n${HEADER}\n;;;;;;\n\n${ROW}\n ;;;\n`],
  ['a title', `Chauffeurs, Valmont, janvier\n\n${CLEAN_FILE}`],
  ['a contact address above the header', `E-mail;rh@example.fr\n${CLEAN_FILE}`],
  ['an unrelated column', `${HEADER};Remarques\n${ROW};CDD`],
  ['empty trailing columns', CLEAN_FILE.replaceAll('\n', ';;\n')],
  ['spaces around the values', CLEAN_FILE.replaceAll(';', ' ;\u00A0')],
  ['reordered columns', [HEADER, ROW].map(reverseColumns).join('\n')],
  ['upper-case headings', `${HEADER.toUpperCase()}\n${ROW}`],
  [
    'headings as words',
    CLEAN_FILE.replace('email;displayName', 'E-mail;Display name'),
  ],
  [
    'capitalised values',
    CLEAN_FILE.replace('chloe', 'Chloe').replace(';truck;', ';Truck;'),
  ],
  ['a decimal comma', CLEAN_FILE.replace('3.8', '3,8')],
  ['a day-first date', CLEAN_FILE.replace('2028-02-01', '01/02/2028')],
  ['a date without zeros', CLEAN_FILE.replace('2028-02-01', '1/2/2028')],
  ['an English month name', CLEAN_FILE.replace('2028-02-01', '1 Feb 2028')],
  ['a French month name', CLEAN_FILE.replace('2028-02-01', '01 février 2028')],
  [
    'an abbreviated month name',
    CLEAN_FILE.replace('2028-02-01', '01-févr.-2028'),
  ],
  [
    'a date with dots and midnight',
    CLEAN_FILE.replace('2028-02-01', '01.02.2028 00:00'),
  ],
  ['a date serial number', CLEAN_FILE.replace('2028-02-01', '46784')],
  ['units after the numbers', CLEAN_FILE.replace('3.8;19', '3,80 m;19T')],
  ['full-width digits', CLEAN_FILE.replace('3.8', '３．８')],
  ['a period after a keyword', CLEAN_FILE.replace(';truck;', ';truck.;')],
  [
    'a dash and "n/a" as empty values',
    `${HEADER};role;badgePhotoUrl\n${ROW};-;N/A`,
  ],
  ['a totals row', `${CLEAN_FILE}Total;;;;;;19`],
])('reads a file with %s', async (_description, content) => {
  expect(await readUsers(content)).toEqual([EXPECTED_USER]);
});

test('does not skip a user whose row starts with "total"', async () => {
  const users = await readUsers(`${CLEAN_FILE}total@example.fr;Hugo Total`);

  expect(users).toHaveLength(2);
});

test('decodes Windows-1252 whose first accent is in the last of 10,000 rows', async () => {
  const rows = times(9_999, index => `user${index}@example.fr;Hugo Petit`);
  const text = ['email;displayName', ...rows, 'lea@example.fr;Léa Martin'].join(
    '\n',
  );

  const users = await readUsers(Buffer.from(text, 'latin1'));

  expect(users[9_999].displayName).toBe('Léa Martin');
});

test.each([
  ['email', 'chloe@example.fr', 'chloe@example'],
  ['displayName', 'Chloé Lecœur', ''],
  ['displayName', 'Chloé Lecœur', 'Chlo\uFFFD Lecœur'],
  ['badgeNumber', '0067', '1,23E+11'],
  ['badgeValidUntil', '2028-02-01', '12/31/2027'],
  ['badgeValidUntil', '2028-02-01', '30/02/2028'],
  ['badgeValidUntil', '2028-02-01', '01/02/28'],
  ['vehicleProfile', 'truck', 'van'],
  ['truckHeightM', '3.8', '380'],
  ['truckHeightM', '3.8', '3,.8'],
  ['truckHeightM', '3.8', '3,8 t'],
])(
  'names the row, column and value of an invalid %s: %s as "%s"',
  async (fieldName, validValue, invalidValue) => {
    const content = `Chauffeurs\n${HEADER}\n\n${ROW.replace(validValue, invalidValue)}`;

    await expect(readUsers(content)).rejects.toThrow(
      `row 4, column ${fieldName}, value "${invalidValue}"`,
    );
  },
);

test('reports every invalid row at once', async () => {
  await expect(
    readUsers('email;displayName\nlea;Léa\nhugo@example.fr;'),
  ).rejects.toThrow(/row 2, column email.*\n.*row 3, column displayName/);
});

test.each([
  [
    'a repeated address',
    `${CLEAN_FILE}${ROW.replace('chloe', 'CHLOE')}`,
    'duplicate of row 2',
  ],
  [
    'a misspelt column',
    CLEAN_FILE.replace('truckHeightM', 'truckHeigth'),
    'value "truckHeigth": unknown column; rename it to truckHeightM',
  ],
  [
    'a repeated column',
    `${HEADER};Email\n${ROW}`,
    'value "Email": duplicate column',
  ],
  [
    'a missing column',
    'displayName;role\nLéa;driver',
    'row 1, column email, value "": this column is required',
  ],
  [
    'an unquoted delimiter',
    'email,displayName\nlea@example.fr,Martin, Léa',
    'row 2, column 3, value "Léa"',
  ],
  [
    'an unclosed quote',
    'email;displayName\nlea@example.fr;"Léa',
    'row 2: Quoted field unterminated',
  ],
  [
    'another employer',
    `${HEADER};employerId\n${ROW};rhone`,
    'differs from --employer valmont',
  ],
  ['no user', HEADER, 'No user below the header'],
  ['no content', '', 'No header row'],
  [
    'over 10,000 rows',
    `email;displayName\n${'a;b\n'.repeat(10_001)}`,
    'rowCount=10001, maxRowCount=10000',
  ],
  ['over 10 MB', Buffer.alloc(10_000_001), 'The file is too large'],
])('refuses a file with %s', async (_description, content, expectedMessage) => {
  await expect(readUsers(content)).rejects.toThrow(expectedMessage);
});

test.each([
  ['Macintosh', 'L\x8Ea Martin'],
  ['Macintosh', 'Chlo\x8E Martin'],
  ['MS-DOS', 'L\x82a Martin'],
  ['MS-DOS', 'In\x8As Martin'],
])('refuses the garbled name of a CSV (%s) file: %j', async (_format, name) => {
  const content = Buffer.from(
    CLEAN_FILE.replace('Chloé Lecœur', name),
    'latin1',
  );

  await expect(readUsers(content)).rejects.toThrow(
    'save the file as CSV UTF-8',
  );
});

test.each([
  'Jean-Édouard d’Éon',
  'Hélène LEFÈVRE',
  'Žofia McDonald (2)',
  'Nguyễn Thị Ánh',
  '李 明',
])('accepts the name %s', async displayName => {
  const users = await readUsers(
    CLEAN_FILE.replace('Chloé Lecœur', displayName),
  );

  expect(users).toMatchObject([{ displayName }]);
});
