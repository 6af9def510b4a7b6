import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { profileFields } from '#core/fields.js';
import {
  Button,
  ErrorNotice,
  NameAndRegion,
  RadioCards,
} from '../../components';
import { LANGUAGE_OPTIONS } from '../../constants/languages';
import useForm from '../../hooks/useForm';
import { setLanguage, useLanguage } from '../../i18n';
import { saveProfile } from '../../services/accountService';
import { signOut } from '../../services/sessionService';
import { spacing } from '../../theme';
import SignInFrame from './SignInFrame';
import Wordmark from './Wordmark';

const { displayName, region } = profileFields;

const ProfileSetupScreen = () => {
  const { t } = useTranslation();
  const language = useLanguage();
  const form = useForm({ rules: { displayName, region } });

  return (
    <SignInFrame
      top={<Wordmark style={styles.wordmark} />}
      title={t('auth.setup.title')}
      message={t('auth.setup.message')}
      footer={
        <>
          <ErrorNotice error={form.error} />
          <Button
            label={t('auth.setup.save')}
            loading={form.isSubmitting}
            onPress={form.submit(details =>
              saveProfile({ ...details, language }),
            )}
          />
        </>
      }
    >
      <NameAndRegion form={form} />
      <RadioCards
        label={t('profile.language')}
        options={LANGUAGE_OPTIONS}
        columns={2}
        value={language}
        onChange={setLanguage}
      />
      <Button
        compact
        variant="quiet"
        label={t('auth.setup.otherNumber')}
        onPress={signOut}
      />
    </SignInFrame>
  );
};

const styles = StyleSheet.create({ wordmark: { paddingTop: spacing.sm } });

export default ProfileSetupScreen;
