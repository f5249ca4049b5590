import { makeStyles } from '@/ui';

const share = (flex: number) => ({ flex, minWidth: 0 });

/** The head and the rows share these, which is what lines their columns up. */
export const useTableStyles = makeStyles(({ colors, gutter, space }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 30,
    paddingLeft: gutter,
    paddingRight: space.lg,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  head: { backgroundColor: colors.sunken },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.xs, minHeight: 29 },
  selected: { backgroundColor: colors.selected },
  time: { width: 112 },
  attention: { width: 172 },
  status: { width: 138, flexDirection: 'row' },
  pickup: share(2.2),
  destination: share(1.6),
  case: share(1),
  with: share(1.2),
  driver: share(1),
  owner: share(1),
}));
