/** Every cached resource that shows a review, or a figure derived from one. */
export const REVIEW_DEPENDENT_KEYS = [['reviews'], ['shops'], ['myShop'], ['orders']];
