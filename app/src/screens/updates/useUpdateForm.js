import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { errorMessage } from '../../api';
import { showToast } from '../../components';
import useForm from '../../hooks/useForm';
import useOnline from '../../hooks/useOnline';
import { discardCopies, useUploads } from '../../media';
import { totalSpent } from '../../utils/totalSpent';
import { publishDraft, wasPublishedEarlier } from './publishDraft';
import { bodyOf, inputName, rulesFor } from './updateDraft';

/** The form over a saved draft. `notice` is the one thing, if any, that stands in its way. */
const useUpdateForm = (campaignId, draft, totals) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useOnline();
  const [isConfirming, setConfirming] = useState(false);
  const rules = rulesFor(draft.value);
  const form = useForm({ rules, draft });
  const { photos, receipts: files, key } = form.values;
  const uploads = [
    useUploads(photos, form.field('photos').onChange),
    useUploads(files, form.field('receipts').onChange),
  ];
  const unfinished = uploads.find(({ isReady }) => !isReady);

  const { receipts } = bodyOf(form.clean);
  const remainingTzs = Math.max(0, totals.raisedTzs - totals.spentTzs);
  // After a send that was never answered, the totals may already hold these very receipts.
  const isTooMuch = !key && totalSpent(receipts) > remainingTzs;
  const hasMarkedInput = [
    ...Object.keys(rules),
    'photos',
    ...files.map(file => inputName(file, 'fileKey')),
  ].some(form.errorOf);

  const notice = () => {
    const { error } = form;
    if (!isOnline) return ['neutral', t('updates.post.offline')];
    if (isTooMuch)
      return ['danger', t('updates.post.tooMuch', { remainingTzs })];
    if (hasMarkedInput) return ['danger', t('updates.post.marked')];
    if (unfinished) return ['neutral', unfinished.problem];
    if (wasPublishedEarlier(error))
      return ['warning', t('updates.post.publishedEarlier')];
    // A refusal of particular inputs is over once none of them is marked.
    if (error && Object.keys(error.fields ?? {}).length === 0)
      return ['danger', errorMessage(error)];
    return [];
  };
  const [tone, text] = notice();

  return {
    form,
    notice: text && { tone, text },
    canReview: isOnline && !unfinished && !isTooMuch,
    review: () => setConfirming(form.validate()),
    confirmation: {
      files,
      receipts,
      visible: isConfirming,
      onClose: () => setConfirming(false),
      onConfirm: form.submit(async clean => {
        await publishDraft(campaignId, draft, clean);
        setConfirming(false);
        navigation.popTo('Campaign', { campaignId, tab: 'updates' });
        showToast(t('updates.post.published'));
        await draft.clear();
        discardCopies([...photos, ...files]);
      }),
    },
  };
};

export default useUpdateForm;
