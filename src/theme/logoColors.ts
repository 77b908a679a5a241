/** The launcher icon's colors, which are the same in both themes. */
export const logoColors = {
  background: '#0B3F87',
  wire: '#FFFFFF',
  trigger: '#F5C36B',
  action: '#5FE0C4',
} as const;
