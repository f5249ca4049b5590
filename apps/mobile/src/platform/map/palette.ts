export const mapPalettes = {
  light: {
    sea: '#D5E0E6',
    land: '#F3F2EC',
    abroad: '#E6E5DF',
    townBorder: '#DCDACF',
    provinceBorder: '#A9A79A',
    park: '#DDE8D2',
    roadEdge: '#D5D2C4',
    avenue: '#FFFFFF',
    motorway: '#FFF3C4',
    label: '#6B6A60',
    markerEdge: '#FFFFFF',
    markerLabel: '#111110',
  },
  dark: {
    sea: '#10161B',
    land: '#242422',
    abroad: '#1B1B1A',
    townBorder: '#33332F',
    provinceBorder: '#5C5C54',
    park: '#232E22',
    roadEdge: '#3A3A35',
    avenue: '#3A3A35',
    motorway: '#4A452E',
    label: '#A3A399',
    markerEdge: '#171716',
    markerLabel: '#F5F5F0',
  },
};

export type MapPalette = typeof mapPalettes.light;

/** Brighter than the theme's text colours, which as dots all look black. They hold on either ground. */
export const MARKER_COLORS = {
  green: '#12934A',
  blue: '#2F6BF2',
  orange: '#E8700A',
  red: '#D92D20',
  purple: '#A23FD6',
  grey: '#7C7C75',
};

export const PIN_LETTER = { pickup: 'A', stop: '', destination: 'B', person: '' } as const;
