import { type ColorRole, darkTheme, lightTheme } from './colors';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_SHAPE_CONTRAST = 3;

function computeLuminance(hex: string): number {
  const linearize = (offset: number) => {
    const channel = parseInt(hex.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * linearize(1) + 0.7152 * linearize(3) + 0.0722 * linearize(5);
}

function computeContrast(first: string, second: string): number {
  const luminances = [computeLuminance(first), computeLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const SURFACES = ['page', 'card', 'input', 'primaryContainer'] as const;
const TEXT_PAIRS: [ColorRole, ColorRole][] = [
  ...(['text', 'textSecondary', 'primary', 'danger'] as const).flatMap((text) =>
    SURFACES.map((surface): [ColorRole, ColorRole] => [text, surface]),
  ),
  ['onPrimary', 'primary'],
  ['onDanger', 'danger'],
  ['onHeader', 'header'],
  ['onHeaderSecondary', 'header'],
  ['onHeader', 'headerCircle'],
  ['onHeaderSecondary', 'headerCircle'],
  ['labelInk', 'labelPaper'],
  ['onBrand', 'brand'],
  ['onInverse', 'inverse'],
];

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_, { colors, tones }) => {
  test.each(TEXT_PAIRS)('%s is readable on %s', (text, surface) => {
    expect(computeContrast(colors[text], colors[surface])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(Object.entries(tones))('%s text is readable on its pill, its tile and a card', (_name, tone) => {
    for (const surface of [tone.pill, tone.tile, colors.card])
      expect(computeContrast(tone.text, surface)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(Object.entries(tones))('untinted text is readable on the %s tile', (_name, tone) => {
    for (const text of [colors.text, colors.textSecondary, colors.primary, colors.danger])
      expect(computeContrast(text, tone.tile)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(Object.entries(tones))('the button of a %s notice is readable', (_name, tone) => {
    expect(computeContrast(colors.primary, tone.pill)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(['controlOutline', 'chartBar'] as const)('%s is visible on a card', (shape) => {
    expect(computeContrast(colors[shape], colors.card)).toBeGreaterThanOrEqual(MIN_SHAPE_CONTRAST);
  });
});
