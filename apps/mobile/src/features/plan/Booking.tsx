import { type ComponentRef, type ReactNode, useRef } from 'react';
import type { StyleProp, View, ViewStyle } from 'react-native';
import type { Job } from '@taxi/domain/jobs/model';
import { useDragSource } from '@/platform/drag';
import { makeStyles, Touchable } from '@/ui';
import { isMovable, type Pencilling } from './use-pencilling';

interface Props {
  job: Job;
  pencilling: Pencilling;
  label?: string;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A job on the plan, which a press chooses and a drag carries. */
export function Booking({ job, pencilling: { chosen, choose }, label, style, children }: Props) {
  const styles = useStyles();
  const view = useRef<ComponentRef<typeof View>>(null);
  useDragSource(view, isMovable(job) ? job.id : null, () => choose(job.id));
  const isChosen = chosen?.job.id === job.id;
  return (
    <Touchable
      ref={view}
      role="checkbox"
      aria-checked={isChosen}
      aria-label={label}
      style={[style, isChosen && styles.chosen]}
      activeStyle={isChosen ? styles.chosen : undefined}
      onPress={() => choose(isChosen ? undefined : job.id)}
    >
      {children}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  chosen: { backgroundColor: colors.selected, borderColor: colors.text },
}));
