import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as rules from '#core/fields.js';
import {
  Button,
  ErrorNotice,
  PhoneField,
  Text,
  Touchable,
} from '../../components';
import useForm from '../../hooks/useForm';
import { requestCode } from '../../services/accountService';
import { sizes } from '../../theme';
import SignInFrame from './SignInFrame';
import WelcomeTop from './WelcomeTop';

const WelcomeScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const form = useForm({ rules: { phone: rules.phone } });
  const sendCode = form.submit(async ({ phone }) =>
    navigation.navigate('Code', { phone, resendAt: await requestCode(phone) }),
  );

  return (
    <SignInFrame
      top={<WelcomeTop />}
      title={t('auth.welcome.title')}
      message={t('auth.welcome.message')}
      footer={
        <Button
          label={t('auth.welcome.send')}
          loading={form.isSubmitting}
          onPress={sendCode}
        />
      }
    >
      <PhoneField {...form.field('phone')} onSubmitEditing={sendCode} />
      <ErrorNotice error={form.error} />
      <Touchable
        role="link"
        style={styles.consent}
        onPress={() => navigation.navigate('Privacy')}
      >
        <Text variant="small" color="muted">
          {t('auth.welcome.consent')}{' '}
          <Text variant="label" color="link">
            {t('auth.welcome.readNotice')}
          </Text>
        </Text>
      </Touchable>
    </SignInFrame>
  );
};

const styles = StyleSheet.create({
  consent: { minHeight: sizes.target, justifyContent: 'center' },
});

export default WelcomeScreen;
