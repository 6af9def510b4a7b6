import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as newKey } from 'uuid';
import { orgFields } from '#core/fields.js';
import { LIMITS } from '#core/limits.js';
import {
  CategoryField,
  Notice,
  RegionField,
  RestoredDraft,
  Screen,
  showToast,
  SubmitBar,
  TextField,
} from '../../components';
import useForm from '../../hooks/useForm';
import { keysOf, PhotosField, useUploads } from '../../media';
import { editOrg, registerOrg } from '../../services/orgService';
import GeneralCampaignField from './GeneralCampaignField';

const OrgForm = ({ title, org, draft, onSaved, onDiscard }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Not in the draft: retyped later for another NGO, it would rename the one that a lost reply made.
  const [idempotencyKey] = useState(() => newKey());
  const [wasRestored] = useState(Object.keys(draft.changes).length > 0);
  const form = useForm({ rules: orgFields, draft });
  const uploads = useUploads(form.values.logo, logo => form.set({ logo }));
  const isRenamed = ['name', 'registrationNo'].some(
    name => form.clean[name] !== org?.[name],
  );
  const goesToReview = !org?.verified || isRenamed;

  const showOrg = orgId =>
    org ? navigation.goBack() : navigation.replace('Org', { orgId });

  const send = form.submit(async ({ logo, ...fields }) => {
    const details = { ...fields, logoKey: keysOf(logo)[0] ?? null };
    const { id } = await (org
      ? editOrg(org.id, details)
      : registerOrg(details, idempotencyKey));
    showToast(t(goesToReview ? 'campaignForm.sent' : 'campaignForm.saved'));
    if (navigation.isFocused()) showOrg(id);
    await onSaved();
  });

  return (
    <Screen
      title={title}
      footer={
        <SubmitBar
          form={form}
          uploads={uploads}
          goesToReview={goesToReview}
          onPress={send}
        />
      }
    >
      {wasRestored && <RestoredDraft onDiscard={onDiscard} />}
      <TextField
        label={t('orgs.form.name')}
        autoCapitalize="words"
        {...form.field('name')}
      />
      <TextField
        label={t('orgs.registrationNo')}
        hint={t('orgs.form.registrationHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.field('registrationNo')}
      />
      {org?.verified && isRenamed && (
        <Notice tone="warning">{t('orgs.form.renameWarning')}</Notice>
      )}
      {org?.verified && (
        <GeneralCampaignField
          orgId={org.id}
          {...form.field('generalCampaignId')}
        />
      )}
      <TextField
        multiline
        label={t('orgs.mission')}
        placeholder={t('orgs.form.missionPrompt')}
        max={LIMITS.mission.max}
        {...form.field('mission')}
      />
      <RegionField {...form.field('region')} />
      <CategoryField
        multiple
        label={t('orgs.form.categories')}
        hint={t('orgs.form.categoriesHint')}
        {...form.field('categories')}
      />
      <PhotosField
        optional
        label={t('orgs.form.logo')}
        max={1}
        {...form.field('logo')}
      />
    </Screen>
  );
};

export default OrgForm;
