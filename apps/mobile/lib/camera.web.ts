export const camera = null;
