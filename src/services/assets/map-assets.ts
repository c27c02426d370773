export const MAP_ASSETS: Record<string, number> = {
  'map/atlas.bin': require('../../../assets/map/atlas.bin'),
};
