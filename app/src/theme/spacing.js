import { StyleSheet } from 'react-native';
import { colors } from './colors';

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
};

export const radius = { sm: 8, md: 12, lg: 16, sheet: 24, pill: 999 };

export const sizes = { target: 44, button: 52, field: 54, topBar: 56 };

export const shadows = {
  card: {
    boxShadow:
      '0 1px 2px rgba(16, 24, 40, 0.05), 0 2px 8px rgba(16, 24, 40, 0.05)',
  },
  raised: { boxShadow: '0 6px 20px rgba(10, 61, 98, 0.2)' },
};

/** Sets the lower part of a card off from what is above it. */
export const ruledOff = {
  paddingTop: spacing.md,
  borderTopWidth: StyleSheet.hairlineWidth,
  borderTopColor: colors.border,
};
