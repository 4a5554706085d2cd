import fc from 'fast-check';
import { readFile } from 'node:fs/promises';
import { beforeEach, describe, expect, test, vi } from 'vitest';

import { readPhotoHeader } from '../../services/import/photoHeader';
import { getItemFilePath } from '../../services/paths';
import { AppError } from '../../types/errors';
import { describeError } from '../../utils/describeError';
import { createImportContext, type ImportContext } from '../support/importContext';
import {
  createQuadrantPhoto,
  measureQuadrantError,
  QUADRANT_HEIC_PATH,
} from '../support/quadrantPhotos';

const createJpeg = () => createQuadrantPhoto().jpeg().toBuffer();
const createPng = () => createQuadrantPhoto().png().toBuffer();
const readHeic = () => readFile(QUADRANT_HEIC_PATH);

const SUPPORTED_FILES = [
  { format: 'jpeg', createFile: createJpeg },
  { format: 'png', createFile: createPng },
  { format: 'heic', createFile: readHeic },
];

let context: ImportContext;
beforeEach(async () => {
  context = await createImportContext();
});

describe('an accepted photo', () => {
  test('is stored byte for byte', async () => {
    const bytes = await createJpeg();
    const photo = await context.importBytes(bytes);
    const storedBytes = context.fileStore.files.get(
      getItemFilePath(context.itemId, photo.originalUri),
    );
    expect(bytes.equals(storedBytes!)).toBe(true);
  });

  test('is turned upright, and records its upright size', async () => {
    const sidewaysPhoto = createQuadrantPhoto(96, 128).rotate(270).withMetadata({ orientation: 6 });
    const photo = await context.importBytes(await sidewaysPhoto.jpeg().toBuffer());
    expect(photo).toMatchObject({ width: 96, height: 128 });
    expect(await measureQuadrantError(await context.readWorkingCopy(photo))).toBeLessThan(5);
  });

  test('may have a video appended, as a motion photo has', async () => {
    const motionPhoto = Buffer.concat([await createJpeg(), Buffer.from('\0\0\0\x18ftypmp42')]);
    await expect(context.importBytes(motionPhoto)).resolves.toMatchObject({ width: 96 });
  });

  test('replaces the photo that it retakes', async () => {
    const firstPhoto = await context.importBytes(await createJpeg());
    const retake = await context.importBytes(await createPng(), firstPhoto.id);
    expect(context.getItem()).toMatchObject({ photos: [retake], selectedPhotoIds: [retake.id] });
  });
});

describe('the header', () => {
  const createGpsExif = (latitude: string, longitude: string) => ({
    IFD3: {
      GPSLatitudeRef: 'N',
      GPSLatitude: latitude,
      GPSLongitudeRef: 'E',
      GPSLongitude: longitude,
    },
  });

  test.each(SUPPORTED_FILES)(
    'identifies $format from the bytes',
    async ({ format, createFile }) => {
      expect(await readPhotoHeader(await createFile())).toMatchObject({ format });
    },
  );

  test.each(['jpeg', 'png'] as const)('finds an EXIF location in a %s', async (format) => {
    const photo = createQuadrantPhoto().withExif(createGpsExif('48/1 51/1 30/1', '2/1 17/1 40/1'));
    const header = await readPhotoHeader(await photo.toFormat(format).toBuffer());
    expect(header.hasLocation).toBe(true);
  });

  test('finds a location that is only in XMP', async () => {
    const photo = createQuadrantPhoto().withXmp(`
      <x:xmpmeta xmlns:x="adobe:ns:meta/">
        <rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
          <rdf:Description xmlns:exif="http://ns.adobe.com/exif/1.0/"
            exif:GPSLatitude="51,30.04N" exif:GPSLongitude="0,7.47W" />
        </rdf:RDF>
      </x:xmpmeta>`);
    expect((await readPhotoHeader(await photo.jpeg().toBuffer())).hasLocation).toBe(true);
  });

  test('reports no location for zeroed coordinates', async () => {
    const photo = createQuadrantPhoto().withExif(createGpsExif('0/1 0/1 0/1', '0/1 0/1 0/1'));
    expect((await readPhotoHeader(await photo.jpeg().toBuffer())).hasLocation).toBe(false);
  });
});

describe('a refused file', () => {
  test.each(['webp', 'gif', 'tiff', 'avif'] as const)('%s is unsupported', async (format) => {
    const bytes = await createQuadrantPhoto().toFormat(format).toBuffer();
    await expect(context.importBytes(bytes)).rejects.toMatchObject({ code: 'unsupportedFormat' });
  });

  test('an empty file is reported as empty', async () => {
    await expect(context.importBytes(new Uint8Array())).rejects.toMatchObject({
      code: 'emptyFile',
    });
  });

  test.each(SUPPORTED_FILES)('a truncated $format is damaged', async ({ createFile }) => {
    const bytes = await createFile();
    const signatureLength = 12;
    await fc.assert(
      fc.asyncProperty(
        fc.integer({ min: signatureLength, max: bytes.length - 1 }),
        async (length) => {
          const result = context.importBytes(bytes.subarray(0, length));
          await expect(result).rejects.toMatchObject({ code: 'damagedPhoto' });
        },
      ),
    );
  });

  test.each(SUPPORTED_FILES)(
    'random bytes after a $format signature fail with an AppError',
    async ({ createFile }) => {
      const signature = (await createFile()).subarray(0, 12);
      await fc.assert(
        fc.asyncProperty(fc.uint8Array({ maxLength: 200, size: 'max' }), async (body) => {
          const result = context.importBytes(Buffer.concat([signature, body]));
          await expect(result).rejects.toBeInstanceOf(AppError);
        }),
      );
    },
  );

  test('a photo over the pixel limit is refused without being decoded', async () => {
    const bytes = await createPng();
    const widthOffset = 16;
    bytes.writeUInt32BE(20_000, widthOffset);
    bytes.writeUInt32BE(15_000, widthOffset + 4);
    const decodeSpy = vi.spyOn(context.services.photoDecoder, 'createUprightCopy');

    const message = await context.importBytes(bytes).catch(describeError);

    expect(message).toBe('This photo is 300 megapixels. The limit is 250.');
    expect(decodeSpy).not.toHaveBeenCalled();
  });

  test('a file over the size limit is refused', async () => {
    vi.spyOn(context.fileStore, 'getSize').mockResolvedValue(150_000_001);
    const message = await context.importBytes(await createJpeg()).catch(describeError);
    expect(message).toBe('This file is over the limit of 150 MB.');
  });

  test('a HEIC that the system cannot decode has its own message', async () => {
    const result = context.importBytes(await readHeic());
    await expect(result).rejects.toMatchObject({ code: 'heicUndecodable' });
  });

  test('a failed retake keeps the earlier photo', async () => {
    const firstPhoto = await context.importBytes(await createJpeg());
    await expect(context.importBytes(new Uint8Array(), firstPhoto.id)).rejects.toThrow();
    expect(context.getItem().photos).toEqual([firstPhoto]);
  });

  test('a damaged file leaves no file behind', async () => {
    const expectedPaths = [...context.fileStore.files.keys()];
    await expect(context.importBytes((await createJpeg()).subarray(0, -50))).rejects.toThrow();
    expect([...context.fileStore.files.keys()]).toEqual(expectedPaths);
  });

  test('a disk that fills during the working copy leaves no file behind', async () => {
    const { fileStore } = context;
    const bytes = await createJpeg();
    const expectedPaths = [...fileStore.files.keys()];
    fileStore.capacityBytes = (await fileStore.getSize('documents/items')) + bytes.length + 100;

    await expect(context.importBytes(bytes)).rejects.toMatchObject({ code: 'storageFull' });

    expect([...fileStore.files.keys()]).toEqual(expectedPaths);
  });
});
