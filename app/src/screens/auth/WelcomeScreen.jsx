import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as rules from '#core/fields.js';
import {
  Button,
  ErrorNotice,
  PhoneField,
  Points,
  Row,
  Text,
  Touchable,
} from '../../components';
import useForm from '../../hooks/useForm';
import { requestCode } from '../../services/accountService';
import { sizes, spacing } from '../../theme';
import LanguageSwitch from './LanguageSwitch';
import SignInFrame from './SignInFrame';
import Wordmark from './Wordmark';

const WelcomeScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const form = useForm({ rules: { phone: rules.phone } });
  const sendCode = form.submit(async ({ phone }) =>
    navigation.navigate('Code', { phone, resendAt: await requestCode(phone) }),
  );

  return (
    <SignInFrame
      top={
        <View style={styles.top}>
          <Row spread>
            <Wordmark />
            <LanguageSwitch />
          </Row>
          <Text variant="display" color="white">
            {t('auth.welcome.motto')}
          </Text>
        </View>
      }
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
      <View style={styles.promises}>
        <Points
          byIcon={{
            'cellphone-check': t('auth.welcome.give'),
            'lightning-bolt-outline': t('auth.welcome.watch'),
            'receipt-text-check-outline': t('auth.welcome.follow'),
          }}
        />
      </View>
    </SignInFrame>
  );
};

const styles = StyleSheet.create({
  top: { gap: spacing.xl, paddingTop: spacing.sm },
  consent: { minHeight: sizes.target, justifyContent: 'center' },
  promises: { marginTop: 'auto' },
});

export default WelcomeScreen;
