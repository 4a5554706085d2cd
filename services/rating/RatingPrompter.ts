export interface RatingPrompter {
  /** The store page where a rating can be left; undefined while the publisher has not set it. */
  storePageUrl: string | undefined;
  /** Asks the system for its review request. The system rations these and reports no outcome. */
  requestReview(): Promise<void>;
}
