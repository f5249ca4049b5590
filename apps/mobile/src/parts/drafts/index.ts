export { DraftNotice } from './DraftNotice';
export { useDraft, useKeepDraft, type Draft } from './use-draft';
