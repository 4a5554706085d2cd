import {
  findComponents,
  findRuns,
  getRunsArea,
  getRunValues,
  type MaskGrid,
  OPAQUE,
  type Run,
  TRANSPARENT,
} from '../../imaging/maskRuns';
import { GARMENT_THRESHOLD, measureAreas, UNCERTAINTY_MARGIN } from './confidence';

/** Fractions of the frame. */
const MIN_COVERAGE = 0.01;
const MAX_COVERAGE = 0.97;
/** Fractions of the garment's area. */
const MAX_UNCERTAIN_FRACTION = 0.5;
const MIN_COMPONENT_FRACTION = 0.1;

function binarizePrediction(prediction: MaskGrid): MaskGrid {
  const values = prediction.values.map((value) =>
    value >= GARMENT_THRESHOLD ? OPAQUE : TRANSPARENT,
  );
  return { ...prediction, values };
}

/** Removes clutter but keeps every part comparable to the largest, such as a second shoe. */
function removeSmallComponents(mask: MaskGrid): void {
  const components = findComponents(findRuns(mask, OPAQUE));
  const minArea = MIN_COMPONENT_FRACTION * Math.max(...components.map(getRunsArea));
  for (const run of components.filter((runs) => getRunsArea(runs) < minArea).flat()) {
    getRunValues(mask, run).fill(TRANSPARENT);
  }
}

/** A real gap, such as one under an arm, has cells that are certainly backdrop. */
function fillUncertainHoles(mask: MaskGrid, prediction: MaskGrid): void {
  const hasCertainBackdrop = (run: Run) =>
    getRunValues(prediction, run).some((value) => value <= GARMENT_THRESHOLD - UNCERTAINTY_MARGIN);
  const components = findComponents(findRuns(mask, TRANSPARENT));
  for (const run of components.filter((runs) => !runs.some(hasCertainBackdrop)).flat()) {
    getRunValues(mask, run).fill(OPAQUE);
  }
}

/** Returns the garment's binary mask, or null when `prediction` shows no credible garment. */
export function selectGarment(prediction: MaskGrid): MaskGrid | null {
  const { garmentArea, uncertainArea } = measureAreas(prediction);
  const coverage = garmentArea / prediction.values.length;
  if (
    coverage < MIN_COVERAGE ||
    coverage > MAX_COVERAGE ||
    uncertainArea > MAX_UNCERTAIN_FRACTION * garmentArea
  ) {
    return null;
  }
  const mask = binarizePrediction(prediction);
  removeSmallComponents(mask);
  fillUncertainHoles(mask, prediction);
  return mask;
}
