import useDraft from './useDraft';

export const fieldsOf = (record, names) =>
  Object.fromEntries(names.map(name => [name, record[name]]));

/**
 * A draft for `useForm`. Only the user's `changes` are saved, and they lie over the record as it
 * now is, so an old draft cannot bring back what has since been changed.
 */
export const useRecordDraft = (name, unchanged, firstChanges = {}) => {
  const draft = useDraft(name, firstChanges);
  return {
    ...draft,
    changes: draft.value,
    value: { ...unchanged, ...draft.value },
  };
};
