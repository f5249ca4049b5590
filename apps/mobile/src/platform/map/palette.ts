export const mapPalettes = {
  light: {
    sea: '#D5E0E6',
    land: '#F3F2EC',
    abroad: '#E6E5DF',
    townBorder: '#D4D2C6',
    provinceBorder: '#A9A79A',
    label: '#6B6A60',
    markerEdge: '#FFFFFF',
    markerLabel: '#111110',
  },
  dark: {
    sea: '#10161B',
    land: '#242422',
    abroad: '#1B1B1A',
    townBorder: '#3B3B36',
    provinceBorder: '#5C5C54',
    label: '#9C9C92',
    markerEdge: '#171716',
    markerLabel: '#F5F5F0',
  },
};

export type MapPalette = typeof mapPalettes.light;

export const PIN_LETTER = { pickup: 'A', destination: 'B', person: '' } as const;
