/** The colors of the drawn dog and cat, which are the same in both themes. */
export const dogColors = {
  background: '#FFE9B8',
  coat: '#D9963B',
  coatShadow: '#B97A2A',
  darkMarking: '#8A5420',
  lightMarking: '#FFF6E3',
  features: '#33200C',
  eyeHighlight: '#FFFFFF',
  tongue: '#F08A94',
} as const;

export const catColors = {
  background: '#E6DBFA',
  coat: '#9C86D4',
  darkMarking: '#7A62B3',
  lightMarking: '#F4EEFF',
  features: '#2A1F45',
  eye: '#FFFFFF',
  skin: '#F3C6D8',
  nose: '#E58AAE',
} as const;
