import type { SkImage } from '@shopify/react-native-skia';

import { decodeImage } from '../../imaging/images';
import { adjustmentsSchema, type Recipe, type Stroke, strokesSchema } from '../../types/edit';
import { AppError } from '../../types/errors';
import type { Photo } from '../../types/item';
import { DEFAULT_RECIPE } from '../../utils/edit';
import { ensureWorkingCopy, type ImportServices } from '../import/workingCopy';
import type { Services } from '../interfaces';
import { getItemFilePath } from '../paths';
import { parseJson } from '../records/envelope';

function decodeStrokes(bytes: Uint8Array): Stroke[] {
  const result = strokesSchema.safeParse(parseJson(new TextDecoder().decode(bytes)));
  if (!result.success) {
    throw new AppError('damagedPhoto', { cause: result.error });
  }
  return result.data;
}

/** Reads the files of the photo's edit. Rejects with `photoMissing` when one is absent. */
export async function loadRecipe(
  { fileStore }: Pick<Services, 'fileStore'>,
  itemId: string,
  { edit }: Photo,
): Promise<Recipe> {
  if (!edit) {
    return DEFAULT_RECIPE;
  }

  async function readItemFile(fileName: string): Promise<Uint8Array> {
    const path = getItemFilePath(itemId, fileName);
    if (!(await fileStore.exists(path))) {
      throw new AppError('photoMissing');
    }
    return fileStore.readBytes(path);
  }

  return {
    adjustments: adjustmentsSchema.parse(edit),
    strokes: edit.strokesUri ? decodeStrokes(await readItemFile(edit.strokesUri)) : [],
    maskPng: edit.maskUri ? await readItemFile(edit.maskUri) : undefined,
  };
}

/** Decodes the smallest working copy that covers `minLongEdge`. The caller disposes the result. */
export async function loadWorkingImage(
  services: ImportServices,
  itemId: string,
  photo: Photo,
  minLongEdge: number,
): Promise<SkImage> {
  const path = await ensureWorkingCopy(services, itemId, photo, minLongEdge);
  return decodeImage(services.skia, await services.fileStore.readBytes(path));
}
