import {mkdir, readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const SOURCE_PATH = 'src/assets/appIcon.svg';
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const IOS_ASSET_DIRECTORY = 'ios/Whichback/Images.xcassets';

const ANDROID_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const IOS_SCALES = [1, 2, 3];

interface Icon {
  /** Element ids in the source SVG, bottom layer first. */
  layerIds: ('background' | 'artwork' | 'silhouette')[];
  /** Side of the image at scale 1, in pixels. */
  size: number;
  /** Side of the rendered square around the origin, in SVG units. */
  viewBoxSize: number;
  /** In SVG units. */
  cornerRadius?: number;
}

/** Keeps the artwork inside Android's safe circle, 66 of 108 dp across. */
const ADAPTIVE_LAYER = {size: 108, viewBoxSize: 1640};

const ANDROID_ICONS: (Icon & {type: 'mipmap' | 'drawable'; name: string})[] = [
  {
    type: 'mipmap',
    name: 'ic_launcher',
    layerIds: ['background', 'artwork'],
    size: 48,
    viewBoxSize: 1024,
    cornerRadius: 224,
  },
  {
    type: 'mipmap',
    name: 'ic_launcher_background',
    layerIds: ['background'],
    ...ADAPTIVE_LAYER,
  },
  {
    type: 'mipmap',
    name: 'ic_launcher_foreground',
    layerIds: ['artwork'],
    ...ADAPTIVE_LAYER,
  },
  {
    type: 'mipmap',
    name: 'ic_launcher_monochrome',
    layerIds: ['silhouette'],
    ...ADAPTIVE_LAYER,
  },
  {
    type: 'drawable',
    name: 'ic_notification',
    layerIds: ['silhouette'],
    size: 24,
    viewBoxSize: 790,
  },
  {
    type: 'drawable',
    name: 'launch_logo',
    layerIds: ['artwork'],
    ...ADAPTIVE_LAYER,
    size: 288,
  },
];

const IOS_APP_ICON: Icon = {
  layerIds: ['background', 'artwork'],
  size: 1024,
  viewBoxSize: 1024,
};

const IOS_LAUNCH_LOGO: Icon = {
  layerIds: ['artwork'],
  size: 160,
  viewBoxSize: 900,
};

function renderIcon(definitions: string, icon: Icon, scale: number) {
  const {layerIds, size, viewBoxSize, cornerRadius = 0} = icon;
  const origin = -viewBoxSize / 2;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${size * scale}" height="${size * scale}"
        viewBox="${origin} ${origin} ${viewBoxSize} ${viewBoxSize}">
      ${definitions}
      <clipPath id="bounds">
        <rect x="${origin}" y="${origin}" width="100%" height="100%" rx="${cornerRadius}"/>
      </clipPath>
      <g clip-path="url(#bounds)">
        ${layerIds.map(id => `<use href="#${id}"/>`).join('')}
      </g>
    </svg>`;
  return sharp(Buffer.from(svg)).png({
    compressionLevel: 9,
    adaptiveFiltering: true,
  });
}

async function readDefinitions() {
  const source = await readFile(SOURCE_PATH, 'utf8');
  const definitions = /<defs>.*<\/defs>/s.exec(source)?.[0];
  if (definitions === undefined) {
    throw new Error(`${SOURCE_PATH} has no <defs> element.`);
  }
  return definitions;
}

async function writeAndroidIcons(definitions: string) {
  for (const icon of ANDROID_ICONS) {
    for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
      const directory = path.join(
        ANDROID_RESOURCE_DIRECTORY,
        `${icon.type}-${density}`,
      );
      await mkdir(directory, {recursive: true});
      await renderIcon(definitions, icon, scale).toFile(
        path.join(directory, `${icon.name}.png`),
      );
    }
  }
}

/** Writes the set's Contents.json and returns its directory. */
async function createAssetSet(name: string, images: Record<string, string>[]) {
  const directory = path.join(IOS_ASSET_DIRECTORY, name);
  const contents = {images, info: {author: 'xcode', version: 1}};
  await mkdir(directory, {recursive: true});
  await writeFile(
    path.join(directory, 'Contents.json'),
    `${JSON.stringify(contents, null, 2)}\n`,
  );
  return directory;
}

async function writeIosAppIcon(definitions: string) {
  const filename = 'AppIcon.png';
  const directory = await createAssetSet('AppIcon.appiconset', [
    {filename, idiom: 'universal', platform: 'ios', size: '1024x1024'},
  ]);
  // App Store Connect rejects an icon that has an alpha channel.
  await renderIcon(definitions, IOS_APP_ICON, 1)
    .removeAlpha()
    .toFile(path.join(directory, filename));
}

async function writeIosLaunchLogo(definitions: string) {
  const images = IOS_SCALES.map(scale => ({
    filename: `LaunchLogo@${scale}x.png`,
    scale,
  }));
  const directory = await createAssetSet(
    'LaunchLogo.imageset',
    images.map(({filename, scale}) => ({
      filename,
      idiom: 'universal',
      scale: `${scale}x`,
    })),
  );
  for (const {filename, scale} of images) {
    await renderIcon(definitions, IOS_LAUNCH_LOGO, scale).toFile(
      path.join(directory, filename),
    );
  }
}

async function generateAppIcons() {
  const definitions = await readDefinitions();
  await writeAndroidIcons(definitions);
  await writeIosAppIcon(definitions);
  await writeIosLaunchLogo(definitions);
}

void generateAppIcons();
