import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createNodeSegmenter, segmentBytes } from '../test/support/modelRuntime';
import { AppError } from '../types/errors';

const PHOTO_FILE_PATTERN = /\.(jpe?g|png|webp)$/i;

/** Writes the app's mask for each photo as OUT/<name>.png, and nothing where the cutout fails. */
async function main(): Promise<void> {
  const [inputDirectory, outputDirectory] = process.argv.slice(2);
  if (
    !inputDirectory ||
    !outputDirectory ||
    path.resolve(inputDirectory) === path.resolve(outputDirectory)
  ) {
    console.error('Usage: npm run check:cutout -- IN OUT (two different directories)');
    process.exit(2);
  }

  const fileNames = (await readdir(inputDirectory)).filter((name) => PHOTO_FILE_PATTERN.test(name));
  await mkdir(outputDirectory, { recursive: true });
  const segmenter = await createNodeSegmenter();
  let rejectedCount = 0;
  for (const fileName of fileNames.sort()) {
    const photo = await readFile(path.join(inputDirectory, fileName));
    const outputPath = path.join(outputDirectory, `${path.parse(fileName).name}.png`);
    try {
      await writeFile(outputPath, await segmentBytes(segmenter, photo));
    } catch (error) {
      if (!(error instanceof AppError)) {
        throw error;
      }
      // A mask from an earlier run would be scored as this run's.
      await rm(outputPath, { force: true });
      console.log(`${fileName}: ${error.code}`);
      rejectedCount++;
    }
  }
  console.log(JSON.stringify({ photoCount: fileNames.length, rejectedCount }));
}

void main();
