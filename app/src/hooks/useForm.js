import { useRef, useState } from 'react';
import { describeProblem } from '#core/problems.js';
import { useLanguage } from '../i18n';
import { noteRefusedForm } from '../store/refusedForms';

const read = (rules, values) => {
  const clean = { ...values };
  const problems = {};
  for (const [name, rule] of Object.entries(rules)) {
    const { value, problem } = rule(values[name]);
    clean[name] = value;
    if (problem) problems[name] = problem;
  }
  return { clean, problems };
};

/**
 * A form over the rules in core/fields.js. Its values start as `initial`, or live in a `draft`
 * from useDraft. A problem shows once its field has been left, or the form has been submitted.
 */
const useForm = ({ rules, initial = {}, draft }) => {
  const language = useLanguage();
  const [ownValues, setOwnValues] = useState(initial);
  const [shown, setShown] = useState([]);
  const [isEdited, setEdited] = useState(false);
  const [isSubmitting, setSubmitting] = useState(false);
  const [failure, setFailure] = useState(null);
  // Taps can come faster than renders.
  const isBusy = useRef(false);

  const values = draft ? draft.value : ownValues;
  const { clean, problems } = read(rules, values);

  const show = names =>
    setShown(before => Array.from(new Set([...before, ...names])));

  const set = patch => {
    setEdited(true);
    (draft ? draft.set : setOwnValues)(before => ({ ...before, ...patch }));
  };

  const errorOf = name => {
    if (problems[name] && shown.includes(name))
      return describeProblem(problems[name], language);
    return failure && failure.values[name] === values[name]
      ? failure.error.fields?.[name]
      : undefined;
  };

  const validate = (names = Object.keys(rules)) => {
    show(names);
    const isValid = names.every(name => !problems[name]);
    if (!isValid) noteRefusedForm();
    return isValid;
  };

  const submit = save => async () => {
    if (isBusy.current || !validate()) return;
    isBusy.current = true;
    setSubmitting(true);
    setFailure(null);
    try {
      await save(clean);
      setEdited(false);
      setShown([]);
    } catch (error) {
      setFailure({ error, values });
      noteRefusedForm();
    } finally {
      isBusy.current = false;
      setSubmitting(false);
    }
  };

  const refusedNames = Object.keys(failure?.error.fields ?? {});
  const isShownBesideFields =
    refusedNames.length > 0 && refusedNames.every(name => name in rules);

  return {
    values,
    clean,
    set,
    errorOf,
    validate,
    submit,
    isSubmitting,
    isValid: Object.keys(problems).length === 0,
    isDirty: isEdited && !isSubmitting,
    error: isShownBesideFields ? null : failure?.error,
    field: name => ({
      value: values[name],
      error: errorOf(name),
      onChange: value => set({ [name]: value }),
      // Passing through an empty field is not yet a mistake.
      onBlur: () => values[name] && show([name]),
    }),
  };
};

export default useForm;
