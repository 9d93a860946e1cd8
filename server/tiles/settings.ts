export const tileSettings = {};
