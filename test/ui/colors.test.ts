import { darkColors, lightColors, TEAM_COLORS, type ColorName } from '@/constants/colors';

const MIN_CONTRAST_RATIO = 4.5;
const TEXT_COLORS: ColorName[] = [
  'text',
  'textSecondary',
  'textMuted',
  'red',
  'green',
  'orange',
  'yellow',
  'blue',
];
const COLOR_PAIRS: [text: ColorName, background: ColorName][] = [
  ...TEXT_COLORS.map((name): [ColorName, ColorName] => [name, 'page']),
  ...TEXT_COLORS.map((name): [ColorName, ColorName] => [name, 'card']),
  ['onInverse', 'inverse'],
  ['onStatus', 'red'],
  ['onGold', 'gold'],
  ['onTeam', 'live'],
  ['red', 'redTint'],
  ['green', 'greenTint'],
  ['yellow', 'yellowTint'],
];

/** Relative luminance as defined by WCAG 2. */
function getLuminance(hexColor: string): number {
  const linearizeChannel = (offset: number) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * linearizeChannel(1) + 0.7152 * linearizeChannel(3) + 0.0722 * linearizeChannel(5);
}

function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_name, colors) => {
  test.each(COLOR_PAIRS)('%s text is legible on %s', (text, background) => {
    expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThan(MIN_CONTRAST_RATIO);
  });
});

test.each(TEAM_COLORS)('white text is legible on team colour %s', (teamColor) => {
  expect(getContrastRatio(lightColors.onTeam, teamColor)).toBeGreaterThan(MIN_CONTRAST_RATIO);
});
