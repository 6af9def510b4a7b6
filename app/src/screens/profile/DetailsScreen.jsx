import { useTranslation } from 'react-i18next';
import { profileFields } from '#core/fields.js';
import {
  Button,
  DiscardGuard,
  ErrorNotice,
  NameAndRegion,
  Screen,
  showToast,
  TextField,
} from '../../components';
import useForm from '../../hooks/useForm';
import { useLanguage } from '../../i18n';
import { saveProfile } from '../../services/accountService';
import { useUser } from '../../store/session';

const DetailsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { displayName, region, email } = useUser() ?? {};
  const form = useForm({
    rules: profileFields,
    initial: { displayName, region, email, language: useLanguage() },
  });
  const save = form.submit(async details => {
    await saveProfile(details);
    showToast(t('profile.details.saved'));
    navigation.goBack();
  });

  return (
    <Screen
      title={t('profile.details.title')}
      footer={
        <>
          <ErrorNotice error={form.error} />
          <Button
            label={t('common.save')}
            loading={form.isSubmitting}
            onPress={save}
          />
        </>
      }
    >
      <NameAndRegion form={form} />
      <TextField
        {...form.field('email')}
        optional
        label={t('profile.details.email')}
        hint={t('profile.details.emailHint')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
      />
      <DiscardGuard when={form.isDirty} />
    </Screen>
  );
};

export default DetailsScreen;
