import { makeStyles } from '../theme/theme';

/** The box that every kind of input is drawn as. */
export const useControlStyles = makeStyles(({ colors, controlHeight, radius, space, type }) => ({
  box: {
    minHeight: controlHeight,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius,
    backgroundColor: colors.surface,
  },
  text: { fontFamily: type.body.fontFamily, fontSize: type.body.fontSize, color: colors.text },
  invalid: { borderColor: colors.danger },
  locked: { backgroundColor: colors.sunken, borderColor: colors.rule },
}));
