import { darkColors, lightColors } from '../../src/Themes/colors';

const TONES = ['accent', 'neutral', 'arrived', 'success', 'warning', 'danger'];
const TEXT_PAIRS = [
  ...TONES.map(tone => [tone, `${tone}Fill`]),
  ...['text', 'textSecondary', ...TONES].flatMap(color => [
    [color, 'card'],
    [color, 'background'],
  ]),
  ['onPrimary', 'primary'],
  ['onPrimary', 'destructive'],
  ['onHeaderSecondary', 'headerGradientStart'],
];

/** The WCAG relative luminance of a `#RRGGBB` colour. */
function getLuminance(hexColor) {
  const [red, green, blue] = [...Buffer.from(hexColor.slice(1), 'hex')]
    .map(channel => channel / 255)
    .map(channel =>
      channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(hexColor => getLuminance(hexColor) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])(
  'every text pair of the %s theme has a contrast of at least 4.5',
  (_themeName, colors) => {
    const weakPairs = TEXT_PAIRS.filter(
      ([text, fill]) => getContrastRatio(colors[text], colors[fill]) < 4.5,
    );

    expect(weakPairs).toEqual([]);
  },
);
