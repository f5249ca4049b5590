export { useDesk } from './attention-store';
export { BriefRow } from './BriefRow';
export { DeskRuntime } from './DeskRuntime';
export { AwayNotice, HandOverButton } from './HandOver';
export { LayoutSwitch } from './LayoutSwitch';
export { StartAtAttention } from './StartAtAttention';
export { useOpenClaims } from './use-open-claims';
export { useReason } from './use-reason';
