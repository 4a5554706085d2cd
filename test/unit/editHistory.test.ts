import fc from 'fast-check';
import { expect, test } from 'vitest';

import type { Recipe, Stroke } from '../../types/edit';
import {
  addQuarterTurn,
  addStroke,
  adjustRecipe,
  applyCutout,
  DEFAULT_RECIPE,
} from '../../utils/edit';
import {
  applyEdit,
  createHistory,
  type EditHistory,
  type RecipeUpdate,
  redoEdit,
  undoEdit,
} from '../../utils/editHistory';
import { adjustmentsArbitrary, strokeArbitrary } from '../support/editArbitraries';

const CUTOUT_PADDING = 0.06;
const MASK_PNG = Uint8Array.of(1);
const REMOVE_STROKE: Stroke = { mode: 'remove', size: 0.1, points: [[0.5, 0.5]] };
const WHITE_BACKGROUND = { type: 'color', hex: '#FFFFFF' };

const cutOutGarment: RecipeUpdate = (recipe) => applyCutout(recipe, MASK_PNG);
const addRemoveStroke: RecipeUpdate = (recipe) => addStroke(recipe, REMOVE_STROKE);
const resetRecipe: RecipeUpdate = () => DEFAULT_RECIPE;
const selectOriginal: RecipeUpdate = (recipe) =>
  adjustRecipe(recipe, { background: { type: 'original' } });

const updatesArbitrary = fc.array(
  fc.oneof(
    fc.constantFrom(cutOutGarment, addQuarterTurn, selectOriginal, resetRecipe),
    strokeArbitrary.map((stroke) => (recipe: Recipe) => addStroke(recipe, stroke)),
    adjustmentsArbitrary.map((patch) => (recipe: Recipe) => adjustRecipe(recipe, patch)),
  ),
);

function applyEdits(updates: RecipeUpdate[], recipe = DEFAULT_RECIPE): EditHistory {
  return updates.reduce(applyEdit, createHistory(recipe, CUTOUT_PADDING));
}

test('any edits followed by as many undos restore the starting recipe', () => {
  fc.assert(
    fc.property(adjustmentsArbitrary, updatesArbitrary, (adjustments, updates) => {
      const history = applyEdits(updates, { adjustments, strokes: [] });
      expect(updates.reduce(undoEdit, history).present).toEqual({ adjustments, strokes: [] });
    }),
  );
});

test('as many redos as undos restore the edited recipe', () => {
  fc.assert(
    fc.property(updatesArbitrary, (updates) => {
      const history = applyEdits(updates);
      const undoneHistory = updates.reduce(undoEdit, history);
      expect(updates.reduce(redoEdit, undoneHistory)).toEqual(history);
    }),
  );
});

test('an edit after an undo discards the redo steps', () => {
  const history = applyEdit(undoEdit(applyEdits([addQuarterTurn])), addRemoveStroke);
  expect(history.future).toEqual([]);
});

test('an edit that changes nothing adds no undo step', () => {
  expect(applyEdits([selectOriginal, resetRecipe]).past).toEqual([]);
});

test('saved strokes are undone one at a time', () => {
  const savedRecipe = applyEdits([addRemoveStroke, addRemoveStroke]).present;
  expect(undoEdit(applyEdits([], savedRecipe)).present.strokes).toEqual([REMOVE_STROKE]);
});

test.each([
  ['cutout', cutOutGarment],
  ['Remove stroke', addRemoveStroke],
])('the first %s selects a white background with the cutout padding', (_, update) => {
  expect(applyEdits([update]).present.adjustments).toMatchObject({
    background: WHITE_BACKGROUND,
    padding: CUTOUT_PADDING,
  });
});

test('a later Remove stroke leaves the original background selected', () => {
  const { adjustments } = applyEdits([cutOutGarment, selectOriginal, addRemoveStroke]).present;
  expect(adjustments.background).toEqual({ type: 'original' });
});

test('selecting Original keeps the mask and drops the cutout padding', () => {
  const recipe = applyEdits([cutOutGarment, selectOriginal]).present;
  expect(recipe).toEqual({ ...DEFAULT_RECIPE, maskPng: MASK_PNG });
});

test("a cutout keeps the seller's own background and padding", () => {
  const patch = { background: { type: 'color', hex: '#123456' }, padding: 0.2 } as const;
  const history = applyEdits([cutOutGarment], adjustRecipe(DEFAULT_RECIPE, patch));
  expect(history.present.adjustments).toMatchObject(patch);
});

test('a cutout keeps earlier strokes', () => {
  expect(applyEdits([addRemoveStroke, cutOutGarment]).present.strokes).toEqual([REMOVE_STROKE]);
});
