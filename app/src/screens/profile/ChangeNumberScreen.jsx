import { useTranslation } from 'react-i18next';
import * as rules from '#core/fields.js';
import { formatPhone } from '#core/phones.js';
import {
  Button,
  Card,
  ErrorNotice,
  IconRow,
  Notice,
  PhoneField,
  Screen,
  SupportContact,
  Text,
} from '../../components';
import useForm from '../../hooks/useForm';
import { requestNumberChange } from '../../services/accountService';
import { useUser } from '../../store/session';

const ChangeNumberScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const oldPhone = useUser()?.phone ?? '';
  const form = useForm({ rules: { phone: rules.phone } });
  const sendCodes = form.submit(async ({ phone }) =>
    navigation.navigate('ConfirmNumber', {
      phone,
      oldPhone,
      resendAt: await requestNumberChange(phone),
    }),
  );

  return (
    <Screen
      title={t('profile.number.title')}
      footer={
        <>
          <ErrorNotice error={form.error} />
          <Button
            label={t('profile.number.send')}
            loading={form.isSubmitting}
            onPress={sendCodes}
          />
        </>
      }
    >
      <Text color="muted">{t('profile.number.intro')}</Text>
      <Card flush>
        <IconRow
          icon="sim-outline"
          title={formatPhone(oldPhone)}
          subtitle={t('profile.number.current')}
        />
      </Card>
      <PhoneField
        {...form.field('phone')}
        label={t('profile.number.new')}
        onSubmitEditing={sendCodes}
      />
      <Notice icon="sim-off-outline" title={t('profile.number.lostTitle')}>
        {t('profile.number.lostMessage')}
      </Notice>
      <SupportContact />
    </Screen>
  );
};

export default ChangeNumberScreen;
