import publisher from '../../constants/publisher.json';
import { PLAN_IDS, type PlanId } from '../../types/subscription';

export function getProductId(planId: PlanId): string {
  return publisher.productIds[planId];
}

export const PRODUCT_IDS = PLAN_IDS.map(getProductId);

export function findPlanId(productIds: string[]): PlanId | undefined {
  return PLAN_IDS.find((planId) => productIds.includes(getProductId(planId)));
}

/** Both stores omit an unknown product id from their answer instead of failing. */
export function getPlanProduct<StoreProduct extends { productId: string }>(
  storeProducts: StoreProduct[],
  planId: PlanId,
): StoreProduct {
  const productId = getProductId(planId);
  const storeProduct = storeProducts.find((candidate) => candidate.productId === productId);
  if (!storeProduct) {
    throw new Error(`The store returned no product for productId=${productId}`);
  }
  return storeProduct;
}
