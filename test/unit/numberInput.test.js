import fc from 'fast-check';
import { parseNumberInput } from '../../src/Domain/numberInput';

test.each([
  ['12,5', 12.5],
  ['12.5', 12.5],
  ['1 234,5', 1234.5],
  ['1\u202f234\u00a0567', 1234567],
  [' -18 ', -18],
  ['−4,5', -4.5],
  ['+3', 3],
  [',5', 0.5],
  ['12,', 12],
  ['0', 0],
  ['-0', 0],
])('parses %j as %d', (text, expectedNumber) => {
  expect(parseNumberInput(text)).toBe(expectedNumber);
});

test.each([
  '',
  ' ',
  '-',
  ',',
  '12,.,3',
  '1,234.5',
  '12 5',
  '12 kg',
  '1-2',
  '1e3',
  '0x10',
  'Infinity',
  '9007199254740993',
])('returns null for %j', text => {
  expect(parseNumberInput(text)).toBeNull();
});

test('returns a finite number or null for any keypad text', () => {
  const unit = fc.constantFrom(...'019 ,.-+e');
  fc.assert(
    fc.property(fc.string({ unit }), text => {
      expect(Number.isFinite(parseNumberInput(text) ?? 0)).toBe(true);
    }),
  );
});
