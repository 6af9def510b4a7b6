import { create } from 'zustand';

/** Counts submissions that were turned back, which is each field's cue to bring its error into sight. */
export const useRefusedFormCount = create(() => 0);

export const noteRefusedForm = () =>
  useRefusedFormCount.setState(count => count + 1);
