import { useCallback, useEffect, useRef, useState } from 'react';
import { showToast } from '../components/common/toasts';
import i18n from '../i18n';
import { userStorage } from '../store/userStorage';

/** State that is saved on the phone at each change, for the signed-in user alone. */
const useDraft = (name, initial) => {
  const key = `draft:${name}`;
  const [draft, setDraft] = useState({ key: null, saved: null });
  const isLoaded = draft.key === key;
  const value = (isLoaded ? draft.saved : null) ?? initial;
  const latest = useRef(value);
  latest.current = value;

  useEffect(() => {
    let isWanted = true;
    userStorage
      .get(key)
      .catch(() => null)
      .then(
        saved =>
          isWanted &&
          setDraft(typed => (typed.key === key ? typed : { key, saved })),
      );
    return () => {
      isWanted = false;
    };
  }, [key]);

  const set = useCallback(
    change => {
      const saved =
        typeof change === 'function' ? change(latest.current) : change;
      latest.current = saved;
      setDraft({ key, saved });
      const saving = userStorage.set(key, saved);
      saving.catch(() => showToast(i18n.t('common.errors.draft'), 'danger'));
      return saving;
    },
    [key],
  );

  const clear = useCallback(() => {
    setDraft({ key, saved: null });
    return userStorage.remove(key);
  }, [key]);

  return { value, set, clear, isLoaded };
};

export default useDraft;
