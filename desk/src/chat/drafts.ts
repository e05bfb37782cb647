import { createPersistedRecords } from "./persisted-records";

interface Draft {
  text: string;
  photos: Blob[];
}

const EMPTY_DRAFT: Draft = { text: "", photos: [] };

/** Each delivery's unsent composer content, by delivery ID. */
export const drafts = createPersistedRecords<Draft>("drafts");
const { useRecords } = drafts;

export function useDraft(deliveryId: string): Draft {
  return useRecords((records) => records[deliveryId] ?? EMPTY_DRAFT);
}

export function updateDraft(deliveryId: string, getChanges: (draft: Draft) => Partial<Draft>): void {
  const previous = useRecords.getState()[deliveryId] ?? EMPTY_DRAFT;
  const draft = { ...previous, ...getChanges(previous) };
  if (draft.text || draft.photos.length > 0) drafts.putRecord(deliveryId, draft);
  else drafts.removeRecord(deliveryId);
}
