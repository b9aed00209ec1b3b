import { createContext, type Dispatch, type SetStateAction } from 'react';

/** Commits a field's typed text to the form. Returns false when that text is invalid. */
export type CommitDraft = () => boolean;

type Drafts = {
  /** The form calls these before it submits, so an entry that was typed but not added is kept. */
  draftCommits: Set<CommitDraft>;
  /** Counts the fields that hold such an entry, which is unsaved input. */
  setDraftCount: Dispatch<SetStateAction<number>>;
};

export const DraftsContext = createContext<Drafts | null>(null);
