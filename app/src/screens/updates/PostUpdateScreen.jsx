import { useTranslation } from 'react-i18next';
import { LIMITS } from '#core/limits.js';
import {
  Button,
  CampaignStrip,
  Notice,
  Screen,
  Text,
  TextField,
  Unloaded,
} from '../../components';
import useDraft from '../../hooks/useDraft';
import { useCampaign, useCampaignTotals, useLiveCampaign } from '../../live';
import { PhotosField } from '../../media';
import ConfirmUpdate from './ConfirmUpdate';
import ReceiptsField from './ReceiptsField';
import { EMPTY_DRAFT } from './updateDraft';
import useUpdateForm from './useUpdateForm';

const UpdateForm = ({ campaign, totals, draft }) => {
  const { t } = useTranslation();
  const { form, notice, canReview, review, confirmation } = useUpdateForm(
    campaign.id,
    draft,
    totals,
  );

  return (
    <Screen
      title={t('updates.post.title')}
      footer={
        <>
          {notice ? (
            <Notice role="alert" aria-live="polite" tone={notice.tone}>
              {notice.text}
            </Notice>
          ) : null}
          <Button
            label={t('updates.post.review')}
            disabled={!canReview}
            onPress={review}
          />
        </>
      }
    >
      <CampaignStrip campaign={campaign}>
        <Text variant="small" color="muted">
          {t('updates.post.draft')}
        </Text>
      </CampaignStrip>
      <TextField
        multiline
        label={t('updates.post.text')}
        placeholder={t('updates.post.textExample')}
        max={LIMITS.updateText.max}
        {...form.field('text')}
      />
      <PhotosField
        optional
        label={t('updates.post.photos')}
        max={LIMITS.updatePhotos}
        {...form.field('photos')}
      />
      <ReceiptsField form={form} awaitingTzs={totals.awaitingReceiptsTzs} />
      <ConfirmUpdate {...confirmation} />
    </Screen>
  );
};

const PostUpdateScreen = ({ route }) => {
  const { t } = useTranslation();
  const { campaignId } = route.params;
  const query = useCampaign(campaignId);
  const totals = useCampaignTotals(campaignId);
  const draft = useDraft(`update:${campaignId}`, EMPTY_DRAFT);
  useLiveCampaign(campaignId);

  return query.data && totals && draft.isLoaded ? (
    <UpdateForm campaign={query.data} totals={totals} draft={draft} />
  ) : (
    <Screen title={t('updates.post.title')}>
      {query.data ? null : <Unloaded query={query} />}
    </Screen>
  );
};

export default PostUpdateScreen;
