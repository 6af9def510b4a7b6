import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LIMITS } from '#core/limits.js';
import { Checkbox, PickerBox, TextField } from '../../components';
import { PhotosField } from '../../media';

const StoryStep = ({ form, isLocked }) => {
  const { t } = useTranslation();
  return (
    <>
      {isLocked ? (
        <PickerBox
          disabled
          label={t('campaignForm.beneficiary')}
          text={form.values.beneficiary}
        />
      ) : (
        <>
          <TextField
            label={t('campaignForm.beneficiary')}
            hint={t('campaignForm.beneficiaryHint')}
            autoCapitalize="words"
            {...form.field('beneficiary')}
            // Consent is given for a name, so another name needs it again.
            onChange={beneficiary => form.set({ beneficiary, consent: false })}
          />
          <Checkbox
            label={t('campaignForm.consent')}
            {...form.field('consent')}
          />
        </>
      )}
      <TextField
        multiline
        label={t('campaignForm.story')}
        placeholder={t('campaignForm.storyPrompt')}
        hint={
          isLocked
            ? t('campaignForm.markedEdited')
            : t('campaignForm.storyHint', LIMITS.story)
        }
        max={LIMITS.story.max}
        style={styles.story}
        {...form.field('story')}
      />
      <PhotosField
        optional
        cover
        label={t('campaignForm.photos')}
        max={LIMITS.campaignPhotos}
        {...form.field('photos')}
        error={form.error?.fields?.photoKeys}
      />
    </>
  );
};

const styles = StyleSheet.create({ story: { minHeight: 160, maxHeight: 260 } });

export default StoryStep;
