import { makeStyles } from '@/ui';

/** Shared with the pane's skeleton, so that nothing moves when the job arrives. */
export const usePaneStyles = makeStyles(({ colors, gutter, size, space }) => ({
  columns: { flexDirection: 'row', overflow: 'hidden' },
  alone: { flex: 1, minWidth: 0 },
  besideMap: { width: '55%', maxWidth: 600, borderRightWidth: 1, borderColor: colors.rule },
  content: { gap: space.lg, padding: gutter, paddingTop: space.lg, paddingBottom: space.xxl },
  embeddedMap: { height: size === 'tablet' ? 300 : 220, borderWidth: 1, borderColor: colors.rule },
  footer: {
    paddingHorizontal: gutter,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.rule,
  },
}));
