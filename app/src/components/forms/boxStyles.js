import { StyleSheet } from 'react-native';
import { colors, fonts, radius, sizes, spacing, tones } from '../../theme';

/** The outlined box that text fields, pickers and radio cards share. */
const boxStyles = StyleSheet.create({
  box: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
  active: { borderColor: colors.link, boxShadow: `0 0 0 1px ${colors.link}` },
  invalid: {
    borderColor: colors.danger,
    boxShadow: `0 0 0 1px ${colors.danger}`,
  },
  disabled: { borderColor: colors.border, backgroundColor: tones.neutral.tint },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});

export default boxStyles;
