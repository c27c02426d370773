import type { Theme } from './theme';

const LIGHT_MAP_COLORS = {
  water: '#DCEAF9',
  land: '#F3F5F8',
  outline: '#B9C6D8',
  selectedLand: '#C5D3FF',
  selectedOutline: '#7C9BFF',
  seaLabel: '#48648C',
};

type MapColors = typeof LIGHT_MAP_COLORS;

const DARK_MAP_COLORS: MapColors = {
  water: '#0E1A2F',
  land: '#1F2A3D',
  outline: '#3B4A63',
  selectedLand: '#2B3F7C',
  selectedOutline: '#5F7FE0',
  seaLabel: '#7F98BD',
};

export function getMapColors({ dark }: Theme): MapColors {
  return dark ? DARK_MAP_COLORS : LIGHT_MAP_COLORS;
}
