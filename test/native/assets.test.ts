import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { DARK_THEME, LIGHT_THEME } from '../../src/ui/theme/tokens';
import { readProjectFile, readXmlElements, resolveProjectPath } from './projectFiles';

const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const IOS_ASSET_DIRECTORY = 'ios/Journal/Images.xcassets';
const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

function readAssetContents(assetName) {
  return JSON.parse(readProjectFile(`${IOS_ASSET_DIRECTORY}/${assetName}/Contents.json`));
}

describe('Android', () => {
  const xmlPaths = readdirSync(resolveProjectPath(ANDROID_RESOURCE_DIRECTORY), {
    recursive: true,
  }).filter((filePath) => filePath.endsWith('.xml'));

  test.each(xmlPaths)('%s is well-formed', (xmlPath) => {
    expect(() => readXmlElements(`${ANDROID_RESOURCE_DIRECTORY}/${xmlPath}`, '*')).not.toThrow();
  });

  test.each([
    ['values', LIGHT_THEME],
    ['values-night', DARK_THEME],
  ])('the colors in %s match the theme', (directory, { colors }) => {
    const entries = readXmlElements(
      `${ANDROID_RESOURCE_DIRECTORY}/${directory}/colors.xml`,
      'color',
    ).map((element) => [element.getAttribute('name'), element.textContent]);

    expect(Object.fromEntries(entries)).toEqual({
      accent: colors.accent,
      background: colors.background,
      surface: colors.surface,
    });
  });

  test('the adaptive icon has a monochrome layer', () => {
    const iconPath = `${ANDROID_RESOURCE_DIRECTORY}/mipmap-anydpi-v26/ic_launcher.xml`;

    expect(readXmlElements(iconPath, 'monochrome')).toHaveLength(1);
  });
});

describe('iOS', () => {
  test.each([
    ['AccentColor.colorset', 'accent'],
    ['Background.colorset', 'background'],
  ])('%s matches the theme', (assetName, colorName) => {
    const hexColors = readAssetContents(assetName).colors.map(({ color }) => {
      const { red, green, blue } = color.components;
      return `#${red}${green}${blue}`.replaceAll('0x', '');
    });

    expect(hexColors).toEqual([LIGHT_THEME.colors[colorName], DARK_THEME.colors[colorName]]);
  });

  test.each(['AppIcon.appiconset', 'LaunchIcon.imageset'])('%s has all its images', (assetName) => {
    const missingImages = readAssetContents(assetName).images.filter(
      ({ filename }) =>
        !existsSync(resolveProjectPath(`${IOS_ASSET_DIRECTORY}/${assetName}/${filename}`)),
    );

    expect(missingImages).toEqual([]);
  });

  test('the app icon has no alpha channel, which the App Store rejects', () => {
    const iconPath = resolveProjectPath(`${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/AppIcon.png`);

    expect(readFileSync(iconPath)[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
  });

  test("the launch screen has the theme's background color", () => {
    const [color] = readXmlElements('ios/Journal/LaunchScreen.storyboard', 'color');

    expect(color.getAttribute('name')).toBe('Background');
  });
});
