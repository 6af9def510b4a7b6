import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPhone } from '#core/phones.js';
import { parseCode } from '#core/text.js';
import {
  Button,
  CodeField,
  ErrorNotice,
  ResendButton,
  Screen,
  Text,
} from '../../components';
import {
  confirmNumberChange,
  requestNumberChange,
} from '../../services/accountService';

const NO_CODES = { oldCode: '', code: '' };

const ConfirmNumberScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { phone, oldPhone, resendAt } = route.params;
  const [codes, setCodes] = useState(NO_CODES);
  const {
    mutate: confirm,
    error,
    isPending,
    reset,
  } = useMutation({
    mutationFn: () => confirmNumberChange({ phone, ...codes }),
    onSuccess: () =>
      navigation.reset({
        index: 1,
        routes: [
          navigation.getState().routes[0],
          { name: 'Wallets', params: { oldPhone } },
        ],
      }),
  });
  const refusedField = error?.details?.field;

  const type = typed => {
    if (isPending) return;
    setCodes({ ...codes, ...typed });
    reset();
  };
  const codeField = (name, sentTo) => ({
    value: codes[name],
    onChange: typed => type({ [name]: typed }),
    hint: t('profile.number.sentTo', { phone: formatPhone(sentTo) }),
    error: refusedField === name && error.message,
  });

  return (
    <Screen
      title={t('profile.number.confirmTitle')}
      footer={
        <>
          <ErrorNotice error={!refusedField && error} />
          <Button
            label={t('profile.number.confirm')}
            disabled={Object.values(codes).some(
              code => parseCode(code).problem,
            )}
            loading={isPending}
            onPress={() => confirm()}
          />
        </>
      }
    >
      <Text color="muted">{t('profile.number.confirmIntro')}</Text>
      <CodeField
        autoFocus
        label={t('profile.number.oldCode')}
        {...codeField('oldCode', oldPhone)}
      />
      <CodeField
        label={t('profile.number.newCode')}
        {...codeField('code', phone)}
      />
      <ResendButton
        firstAt={resendAt}
        request={() => requestNumberChange(phone)}
        onSent={() => type(NO_CODES)}
      />
    </Screen>
  );
};

export default ConfirmNumberScreen;
