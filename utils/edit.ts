import { isEqual } from 'es-toolkit/predicate';

import { WHITE_BACKDROP_HEX } from '../constants/backdrops';
import type { Adjustments, Edit, Recipe, Stroke } from '../types/edit';

export const DEFAULT_ADJUSTMENTS: Adjustments = {
  background: { type: 'original' },
  crop: null,
  quarterTurns: 0,
  rotationDeg: 0,
  padding: 0,
  exposure: 0,
  contrast: 0,
  warmth: 0,
};

export const DEFAULT_RECIPE: Recipe = { adjustments: DEFAULT_ADJUSTMENTS, strokes: [] };

/** Strokes alone count as a mask. */
export function hasMask(edit: Edit | undefined): boolean {
  return edit?.maskUri !== undefined || edit?.strokesUri !== undefined;
}

/** `isCutoutVisible` for a stored edit. */
export function hasVisibleCutout(edit: Edit | undefined): boolean {
  return hasMask(edit) && edit?.background.type === 'color';
}

export function hasRecipeMask({ maskPng, strokes }: Recipe): boolean {
  return maskPng !== undefined || strokes.length > 0;
}

/** Whether the mask is applied, so that the backdrop replaces the original background. */
export function isCutoutVisible(recipe: Recipe): boolean {
  return hasRecipeMask(recipe) && recipe.adjustments.background.type === 'color';
}

export function getBackdropHex({ background }: Adjustments): string {
  'worklet';
  return background.type === 'color' ? background.hex : WHITE_BACKDROP_HEX;
}

/** Masks and strokes are immutable, so they are compared by reference. */
export function isSameRecipe(first: Recipe, second: Recipe): boolean {
  return (
    first.maskPng === second.maskPng &&
    first.strokes.length === second.strokes.length &&
    first.strokes.every((stroke, index) => stroke === second.strokes[index]) &&
    isEqual(first.adjustments, second.adjustments)
  );
}

export function adjustRecipe(recipe: Recipe, patch: Partial<Adjustments>): Recipe {
  return { ...recipe, adjustments: { ...recipe.adjustments, ...patch } };
}

function showBackdrop(recipe: Recipe): Recipe {
  const hex = getBackdropHex(recipe.adjustments);
  return adjustRecipe(recipe, { background: { type: 'color', hex } });
}

/** Replaces the base mask and keeps the strokes. */
export function applyCutout(recipe: Recipe, maskPng: Uint8Array): Recipe {
  return showBackdrop({ ...recipe, maskPng });
}

export function addStroke(recipe: Recipe, stroke: Stroke): Recipe {
  const isEverythingKept = !recipe.maskPng && recipe.strokes.every(({ mode }) => mode === 'keep');
  const nextRecipe = { ...recipe, strokes: [...recipe.strokes, stroke] };
  return isEverythingKept && stroke.mode === 'remove' ? showBackdrop(nextRecipe) : nextRecipe;
}

/** The crop turns with the photo, so only a square one can keep its locked ratio. */
export function addQuarterTurn(recipe: Recipe): Recipe {
  const { crop, quarterTurns } = recipe.adjustments;
  return adjustRecipe(recipe, {
    quarterTurns: (quarterTurns + 1) % 4,
    crop: crop && { ...crop, ratio: crop.ratio === 1 ? 1 : null },
  });
}

/**
 * Gives an uncropped cutout `cutoutPadding` when it appears in `next`, and removes that padding
 * when it disappears. Any other padding is the seller's own and is kept.
 */
export function syncCutoutPadding(previous: Recipe, next: Recipe, cutoutPadding: number): Recipe {
  const isVisible = isCutoutVisible(next);
  if (isVisible === isCutoutVisible(previous)) {
    return next;
  }
  const { crop, padding } = next.adjustments;
  if (isVisible) {
    return padding === 0 && !crop ? adjustRecipe(next, { padding: cutoutPadding }) : next;
  }
  return padding === cutoutPadding ? adjustRecipe(next, { padding: 0 }) : next;
}
