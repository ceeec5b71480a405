import { mkdir, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

import { createSampleContent } from '.';

const ILLUSTRATION_DIRECTORY = path.join(__dirname, 'illustrations');
const THUMBNAIL_WIDTH = 480;

async function renderIllustration(fileName: string, outputDirectory: string) {
  const image = sharp(path.join(ILLUSTRATION_DIRECTORY, fileName)).jpeg({
    quality: 90,
  });
  const outputStem = path.join(outputDirectory, path.parse(fileName).name);
  await image.toFile(`${outputStem}.jpg`);
  await image.resize(THUMBNAIL_WIDTH).toFile(`${outputStem}-thumbnail.jpg`);
}

/** Writes content.json and the images/ that it refers to into `outputDirectory`. */
export async function writeSampleFiles(outputDirectory: string, now: Date) {
  const imageDirectory = path.join(outputDirectory, 'images');
  await mkdir(imageDirectory, { recursive: true });
  const fileNames = await readdir(ILLUSTRATION_DIRECTORY);
  await Promise.all([
    ...fileNames.map(fileName => renderIllustration(fileName, imageDirectory)),
    writeFile(
      path.join(outputDirectory, 'content.json'),
      JSON.stringify(createSampleContent(now)),
    ),
  ]);
}
