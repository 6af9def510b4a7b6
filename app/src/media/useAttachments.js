import { useRef } from 'react';
import { discardCopies } from './attachments';
import { forgetUpload } from './uploads';

/** Edits a field's list of attachments as it stands by then: picking and compressing take a while. */
const useAttachments = (value, onChange) => {
  const latest = useRef();
  latest.current = { value, onChange };
  const edit = change => latest.current.onChange(change(latest.current.value));
  const without = (list, { id }) => list.filter(each => each.id !== id);

  return {
    add: added => edit(list => [...list, ...added]),
    putFirst: first => edit(list => [first, ...without(list, first)]),
    remove: removed => {
      edit(list => without(list, removed));
      forgetUpload(removed);
      discardCopies([removed]);
    },
  };
};

export default useAttachments;
