import type { Recipe } from '../types/edit';
import { isSameRecipe, syncCutoutPadding } from './edit';

export type RecipeUpdate = (recipe: Recipe) => Recipe;

export interface EditHistory {
  past: Recipe[];
  present: Recipe;
  future: Recipe[];
  /** The padding that a new cutout starts with. */
  cutoutPadding: number;
}

/** Each saved stroke of `recipe` becomes one undo step. */
export function createHistory(recipe: Recipe, cutoutPadding: number): EditHistory {
  const past = recipe.strokes.map((_, strokeCount) => {
    const strokes = recipe.strokes.slice(0, strokeCount);
    return syncCutoutPadding(recipe, { ...recipe, strokes }, cutoutPadding);
  });
  return { past, present: recipe, future: [], cutoutPadding };
}

/** An `update` that changes nothing adds no undo step. */
export function applyEdit(history: EditHistory, update: RecipeUpdate): EditHistory {
  const { past, present, cutoutPadding } = history;
  const next = syncCutoutPadding(present, update(present), cutoutPadding);
  return isSameRecipe(present, next)
    ? history
    : { ...history, past: [...past, present], present: next, future: [] };
}

export function undoEdit(history: EditHistory): EditHistory {
  const { past, present, future } = history;
  const previous = past.at(-1);
  return previous
    ? { ...history, past: past.slice(0, -1), present: previous, future: [present, ...future] }
    : history;
}

export function redoEdit(history: EditHistory): EditHistory {
  const [next, ...future] = history.future;
  return next
    ? { ...history, past: [...history.past, history.present], present: next, future }
    : history;
}
