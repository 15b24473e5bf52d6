export const assets = {};

export const assetErrors = {};
