import { BRAND } from './colors';

/** A daymark, the banded tower that sailors steer by in daylight, as SVG shapes in a 100 × 100 box. */
export function towerShapes(tower = BRAND.white, topmark = BRAND.gold): string {
  return (
    `<path fill="${topmark}" d="M50 12l11 11-11 11-11-11z"/>` +
    `<path fill="${tower}" d="M42.5 38h15l2.3 10H40.2zM39.1 53h21.8l2.3 10H36.8zM35.7 68h28.6l2.3 10H33.4z"/>` +
    `<rect fill="${tower}" x="25" y="77" width="50" height="7" rx="3.5"/>`
  );
}

export const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100"><rect width="100" height="100" rx="24" fill="${BRAND.blue}"/>${towerShapes()}</svg>`;
