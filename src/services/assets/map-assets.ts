export const MAP_ASSETS: Record<string, number> = {};
