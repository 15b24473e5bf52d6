export const assets = {};

export const assetErrors = {
  returned_before_given: "This can't be before the date given.",
};
