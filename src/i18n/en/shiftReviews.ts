export const shiftReviews = {};

export const shiftReviewErrors = {};
