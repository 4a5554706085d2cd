import type { Edit, Recipe } from '../../types/edit';
import type { Photo } from '../../types/item';
import { createId } from '../../utils/createId';
import { DEFAULT_RECIPE, isSameRecipe } from '../../utils/edit';
import type { Services } from '../interfaces';
import { createStagingPath } from '../paths';
import type { StagedFile } from '../records/StagedFile';
import { discardPaths } from '../temporaryFiles';

export interface StagedEdit {
  /** Undefined when the recipe leaves the photo as it was imported. */
  edit: Edit | undefined;
  stagedFiles: StagedFile[];
}

/** Writes the mask and the strokes of `recipe` to the staging directory, for `commitItemChange`. */
export async function stageEdit(
  { fileStore }: Pick<Services, 'fileStore'>,
  photo: Photo,
  recipe: Recipe,
): Promise<StagedEdit> {
  const stagedFiles: StagedFile[] = [];
  if (isSameRecipe(recipe, DEFAULT_RECIPE)) {
    return { edit: undefined, stagedFiles };
  }
  const edit: Edit = { ...recipe.adjustments, revision: createId() };

  async function stageFile(suffix: string, bytes: Uint8Array): Promise<string> {
    const fileName = `${photo.id}-${edit.revision}-${suffix}`;
    const stagingPath = createStagingPath();
    stagedFiles.push({ stagingPath, fileName });
    await fileStore.writeBytes(stagingPath, bytes);
    return fileName;
  }

  try {
    if (recipe.maskPng) {
      edit.maskUri = await stageFile('mask.png', recipe.maskPng);
    }
    if (recipe.strokes.length > 0) {
      const bytes = new TextEncoder().encode(JSON.stringify(recipe.strokes));
      edit.strokesUri = await stageFile('strokes.json', bytes);
    }
  } catch (error) {
    const stagingPaths = stagedFiles.map((file) => file.stagingPath);
    await discardPaths(fileStore, stagingPaths);
    throw error;
  }
  return { edit, stagedFiles };
}
