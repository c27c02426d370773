/** Metro's module for each geo file, by its path under `assets/`. */
export const GEO_ASSETS: Record<string, number> = {
  'geo/boundaries.bin': require('../../../assets/geo/boundaries.bin'),
  'geo/airports.bin': require('../../../assets/geo/airports.bin'),
};
