/** Renders the app, notification and splash icons from src/assets/logo.svg. */
const { Buffer } = require('node:buffer');
const fs = require('node:fs');
const path = require('node:path');
const sharp = require('sharp');

const ROOT = path.resolve(__dirname, '../..');
const ANDROID_RESOURCES = path.join(ROOT, 'android/app/src/main/res');
const IOS_ASSETS = path.join(ROOT, 'ios/Tamarack/Images.xcassets');
const LOGO = fs.readFileSync(path.join(ROOT, 'src/assets/logo.svg'), 'utf8');
const WHITE_LOGO = LOGO.replace(/fill="#\w+"/g, 'fill="#FFFFFF"');

const BACKGROUND = '#F6F4EE';
const TRANSPARENT = '#00000000';
const SPLASH_LOGO_SIZE = 128;
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

/** Sizes are in dp. Each logo fits inside the mask that Android applies. */
const ANDROID_ICONS = [
  {
    type: 'mipmap',
    name: 'ic_launcher',
    size: 48,
    logoSize: 36,
    isOpaque: true,
  },
  { type: 'drawable', name: 'ic_launcher_foreground', size: 108, logoSize: 52 },
  {
    type: 'drawable',
    name: 'ic_notification',
    size: 24,
    logoSize: 24,
    logo: WHITE_LOGO,
  },
  {
    type: 'drawable',
    name: 'splash_logo',
    size: 288,
    logoSize: SPLASH_LOGO_SIZE,
  },
];

/** Sizes are in points. */
const IOS_ICONS = [
  // The App Store refuses an alpha channel here, and iOS supplies the dark background.
  {
    file: 'AppIcon.appiconset/icon.png',
    size: 1024,
    logoSize: 760,
    isOpaque: true,
  },
  { file: 'AppIcon.appiconset/icon-dark.png', size: 1024, logoSize: 760 },
  ...[2, 3].map(scale => ({
    file: `SplashLogo.imageset/logo@${scale}x.png`,
    size: SPLASH_LOGO_SIZE,
    logoSize: SPLASH_LOGO_SIZE,
    scale,
  })),
];

async function renderIcon(outputPath, icon) {
  const { size, logoSize, scale = 1, logo = LOGO, isOpaque = false } = icon;
  const logoImage = await sharp(Buffer.from(logo))
    .resize(logoSize * scale)
    .toBuffer();
  const image = sharp({
    create: {
      width: size * scale,
      height: size * scale,
      channels: 4,
      background: isOpaque ? BACKGROUND : TRANSPARENT,
    },
  }).composite([{ input: logoImage }]);

  fs.mkdirSync(path.dirname(outputPath), { recursive: true });
  await (isOpaque ? image.removeAlpha() : image)
    .png({ compressionLevel: 9 })
    .toFile(outputPath);
}

async function generateIcons() {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    for (const icon of ANDROID_ICONS) {
      const file = `${icon.type}-${density}/${icon.name}.png`;
      await renderIcon(path.join(ANDROID_RESOURCES, file), { ...icon, scale });
    }
  }
  for (const icon of IOS_ICONS) {
    await renderIcon(path.join(IOS_ASSETS, icon.file), icon);
  }
}

generateIcons();
