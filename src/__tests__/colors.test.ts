import { BRAND_COLORS, DARK_COLORS, LIGHT_COLORS } from '../config/colors';

const MIN_TEXT_CONTRAST = 4.5;

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

function findLowContrastPairs(textColors, surfaceColors) {
  return textColors
    .flatMap((text) => surfaceColors.map((surface) => [text, surface]))
    .filter(([text, surface]) => getContrast(text, surface) < MIN_TEXT_CONTRAST);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('text contrast in the %s theme', (_name, colors) => {
  const surfaces = [colors.background, colors.card, colors.inset];
  const tones = Object.values(colors.tones);
  const foregrounds = tones.map((tone) => tone.foreground);

  it('holds for every text colour on every surface', () => {
    const textColors = [colors.text, colors.secondaryText, ...foregrounds];

    expect(findLowContrastPairs(textColors, surfaces)).toEqual([]);
  });

  it("holds for each tone and for body text on the tone's tint", () => {
    const pairs = tones.flatMap(({ foreground, tint }) =>
      findLowContrastPairs([foreground, colors.text, colors.secondaryText], [tint]),
    );

    expect(pairs).toEqual([]);
  });

  it('holds on a filled control of every tone', () => {
    expect(findLowContrastPairs([colors.onTone], foregrounds)).toEqual([]);
  });

  it('holds for highlighted text', () => {
    expect(findLowContrastPairs([colors.text], [colors.highlight])).toEqual([]);
  });
});

it('holds the text contrast on the hero and the toast', () => {
  const { onHero, onHeroSecondary, heroGradient, heroButtonText, toastAction } = BRAND_COLORS;

  expect([
    ...findLowContrastPairs([onHero, onHeroSecondary], heroGradient),
    ...findLowContrastPairs([heroButtonText], [onHero]),
    ...findLowContrastPairs([onHero, toastAction], [LIGHT_COLORS.toast, DARK_COLORS.toast]),
  ]).toEqual([]);
});
