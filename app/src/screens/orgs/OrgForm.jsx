import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as newKey } from 'uuid';
import { orgFields } from '#core/fields.js';
import { LIMITS } from '#core/limits.js';
import {
  CategoryField,
  DiscardGuard,
  Notice,
  RegionField,
  Screen,
  showToast,
  SubmitBar,
  TextField,
} from '../../components';
import useForm from '../../hooks/useForm';
import { keysOf, PhotosField, uploadedPhotos, useUploads } from '../../media';
import { editOrg, registerOrg } from '../../services/orgService';
import { useUser } from '../../store/session';
import GeneralCampaignField from './GeneralCampaignField';

const valuesOf = org => ({
  ...Object.fromEntries(Object.keys(orgFields).map(name => [name, org[name]])),
  logo: uploadedPhotos(
    org.logoKey ? [{ key: org.logoKey, thumbUrl: org.logoUrl }] : [],
  ),
});

const OrgForm = ({ org }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [idempotencyKey] = useState(() => newKey());
  const region = useUser()?.region;
  const form = useForm({
    rules: orgFields,
    initial: org ? valuesOf(org) : { region, categories: [], logo: [] },
  });
  const uploads = useUploads(form.values.logo, logo => form.set({ logo }));
  const isRenamed = ['name', 'registrationNo'].some(
    name => form.clean[name] !== org?.[name],
  );
  const goesToReview = !org?.verified || isRenamed;

  const send = form.submit(async ({ logo, ...fields }) => {
    const details = { ...fields, logoKey: keysOf(logo)[0] ?? null };
    const { id } = await (org
      ? editOrg(org.id, details)
      : registerOrg(details, idempotencyKey));
    showToast(t(goesToReview ? 'campaignForm.sent' : 'campaignForm.saved'));
    if (!navigation.isFocused()) return;
    if (org) navigation.goBack();
    else navigation.replace('Org', { orgId: id });
  });

  return (
    <Screen
      title={t(org ? 'orgs.form.editTitle' : 'orgs.form.newTitle')}
      footer={
        <SubmitBar
          form={form}
          uploads={uploads}
          goesToReview={goesToReview}
          offlineText={t('orgs.form.offline')}
          onPress={send}
        />
      }
    >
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
      <DiscardGuard when={form.isDirty} />
    </Screen>
  );
};

export default OrgForm;
