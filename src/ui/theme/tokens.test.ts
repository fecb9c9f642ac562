import { DARK_THEME, LIGHT_THEME, MOOD_COLORS } from './tokens';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

/** The relative luminance of WCAG 2. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((channel) => parseInt(channel, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...hexColors) {
  const luminances = hexColors.map((hexColor) => getLuminance(hexColor) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const NEUTRAL_BACKGROUNDS = ['background', 'surface', 'controlBackground'];
const TINTED_BACKGROUNDS = ['accentBackground', 'warningBackground', 'dangerBackground'];

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('%s theme', (_name, { colors, substanceColors }) => {
  test.each([
    ['text', [...NEUTRAL_BACKGROUNDS, ...TINTED_BACKGROUNDS, 'raisedSurface']],
    ['secondaryText', [...NEUTRAL_BACKGROUNDS, ...TINTED_BACKGROUNDS]],
    ['accent', [...NEUTRAL_BACKGROUNDS, 'accentBackground']],
    ['warning', [...NEUTRAL_BACKGROUNDS, 'warningBackground']],
    ['danger', [...NEUTRAL_BACKGROUNDS, 'dangerBackground']],
    ['onAccent', ['accent']],
  ])('%s has a contrast of 4.5 on its backgrounds', (foreground, backgrounds) => {
    expect(
      backgrounds.filter(
        (background) => getContrast(colors[foreground], colors[background]) < MIN_TEXT_CONTRAST,
      ),
    ).toEqual([]);
  });

  test('substance colors have a contrast of 3 on a card', () => {
    expect(
      Object.values(substanceColors).filter(
        (color) => getContrast(color, colors.surface) < MIN_GRAPHIC_CONTRAST,
      ),
    ).toEqual([]);
  });

  test('onMood has a contrast of 4.5 on each mood color', () => {
    expect(
      Object.values(MOOD_COLORS).filter(
        (color) => getContrast(color, colors.onMood) < MIN_TEXT_CONTRAST,
      ),
    ).toEqual([]);
  });
});
