import { fonts, radius, spacing } from '@/constants/tokens';
import { createStyles } from '@/contexts/ThemeContext';

export const useInputStyles = createStyles(({ colors }) => ({
  // The resting border is transparent, so that focus and errors do not shift the text.
  box: {
    minHeight: 54,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.transparent,
    borderRadius: radius.sm,
    backgroundColor: colors.card,
  },
  text: {
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 160, paddingVertical: spacing.md, textAlignVertical: 'top' },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.red },
}));
