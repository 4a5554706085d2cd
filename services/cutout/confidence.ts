import { type MaskGrid, TRANSPARENT } from '../../imaging/maskRuns';

/** A cell whose prediction is at least this is garment. */
export const GARMENT_THRESHOLD = 128;
/** A prediction closer than this to GARMENT_THRESHOLD is uncertain. */
export const UNCERTAINTY_MARGIN = 90;

/** Cell counts. An uncertain cell may be on either side of GARMENT_THRESHOLD. */
interface PredictionAreas {
  garmentArea: number;
  uncertainArea: number;
}

export function measureAreas({ values }: MaskGrid): PredictionAreas {
  let garmentArea = 0;
  let uncertainArea = 0;
  for (let index = 0; index < values.length; index++) {
    const margin = (values[index] ?? TRANSPARENT) - GARMENT_THRESHOLD;
    if (margin >= 0) {
      garmentArea++;
    }
    if (margin > -UNCERTAINTY_MARGIN && margin < UNCERTAINTY_MARGIN) {
      uncertainArea++;
    }
  }
  return { garmentArea, uncertainArea };
}
