import { defineStyles } from '../utils/theme';

/** The outlined box shared by text fields, the search field and picker buttons. */
export const createInputStyles = defineStyles(({ colors, spacing, radii, sizes, typography }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.page,
  },
  focused: { borderColor: colors.brand, boxShadow: `0 0 0 1px ${colors.brand}` },
  invalid: { borderColor: colors.critical, boxShadow: `0 0 0 1px ${colors.critical}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.ink,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // Longer text scrolls inside the field, so that all of the field fits above the keyboard.
  multiline: {
    minHeight: 88,
    maxHeight: 200,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
  rightToLeft: { writingDirection: 'rtl', textAlign: 'right' },
  value: { flex: 1, paddingVertical: spacing.md },
}));
