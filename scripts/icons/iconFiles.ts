export interface IconFile {
  path: string;
  sizePixels: number;
  /** Styles assets/icon.svg inside a square `#frame` element. */
  cssRules: string[];
}

const IOS_ASSET_DIRECTORY = 'ios/Journal/Images.xcassets';
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const ANDROID_DENSITY_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const CROP_TO_VISIBLE_AREA = 'svg { scale: calc(108 / 72) }';
const HIDE_BACKGROUND = '#background { display: none }';
const HIDE_FOREGROUND = '#foreground { display: none }';
const ROUND_CORNERS = '#frame { border-radius: 22.5% }';
const ADD_MARGIN = '#frame { scale: calc(42 / 48) }';

const IOS_ICON_FILES: IconFile[] = [
  {
    path: `${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/AppIcon.png`,
    sizePixels: 1024,
    cssRules: [CROP_TO_VISIBLE_AREA],
  },
  {
    path: `${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/AppIconDark.png`,
    sizePixels: 1024,
    cssRules: [CROP_TO_VISIBLE_AREA, HIDE_BACKGROUND],
  },
  ...[2, 3].map((scale) => ({
    path: `${IOS_ASSET_DIRECTORY}/LaunchIcon.imageset/LaunchIcon@${scale}x.png`,
    sizePixels: 96 * scale,
    cssRules: [CROP_TO_VISIBLE_AREA, ROUND_CORNERS],
  })),
];

function listAndroidIconFiles(density: string, scale: number): IconFile[] {
  const directory = `${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}`;
  return [
    // API 24 and 25 have no adaptive icons.
    {
      path: `${directory}/ic_launcher.png`,
      sizePixels: 48 * scale,
      cssRules: [CROP_TO_VISIBLE_AREA, ROUND_CORNERS, ADD_MARGIN],
    },
    {
      path: `${directory}/ic_launcher_background.png`,
      sizePixels: 108 * scale,
      cssRules: [HIDE_FOREGROUND],
    },
    {
      path: `${directory}/ic_launcher_foreground.png`,
      sizePixels: 108 * scale,
      cssRules: [HIDE_BACKGROUND],
    },
  ];
}

/** Android scales this one down for the lower densities. */
const ANDROID_LAUNCH_ICON_FILE: IconFile = {
  path: `${ANDROID_RESOURCE_DIRECTORY}/drawable-xxxhdpi/launch_icon.png`,
  sizePixels: 96 * ANDROID_DENSITY_SCALES.xxxhdpi,
  cssRules: [CROP_TO_VISIBLE_AREA, ROUND_CORNERS],
};

export const ICON_FILES = [
  ...IOS_ICON_FILES,
  ...Object.entries(ANDROID_DENSITY_SCALES).flatMap(([density, scale]) =>
    listAndroidIconFiles(density, scale),
  ),
  ANDROID_LAUNCH_ICON_FILE,
];
