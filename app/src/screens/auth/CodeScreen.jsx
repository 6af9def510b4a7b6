import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parseCode } from '#core/text.js';
import {
  Button,
  CodeField,
  ErrorNotice,
  Mark,
  ResendButton,
  SupportContact,
} from '../../components';
import { requestCode, signIn } from '../../services/accountService';
import SignInFrame from './SignInFrame';

const isComplete = code => !parseCode(code).problem;

const isAboutCode = error => error?.details?.field === 'code';

const CodeScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { phone, resendAt } = route.params;
  const [code, setCode] = useState('');
  const {
    mutate: verify,
    error,
    isPending,
    reset,
  } = useMutation({
    mutationFn: typed => signIn(phone, typed),
    onError: failure => isAboutCode(failure) && setCode(''),
  });

  const type = typed => {
    if (isPending || (typed && typed === code)) return;
    setCode(typed);
    if (isComplete(typed)) verify(typed);
    else reset();
  };

  return (
    <SignInFrame
      corner={<Mark onDark size={40} />}
      title={t('auth.code.title')}
      message={t('auth.code.message', { phone })}
      footer={
        <Button
          label={t('auth.code.confirm')}
          disabled={!isComplete(code)}
          loading={isPending}
          onPress={() => verify(code)}
        />
      }
    >
      <CodeField
        autoFocus
        label={t('auth.code.label')}
        value={code}
        onChange={type}
        error={isAboutCode(error) && error.message}
        hint={t('auth.code.hint')}
      />
      <ErrorNotice error={!isAboutCode(error) && error} />
      <ResendButton
        firstAt={resendAt}
        request={() => requestCode(phone)}
        onSent={() => type('')}
      />
      <Button
        compact
        variant="quiet"
        label={t('auth.code.wrongNumber')}
        onPress={() => navigation.goBack()}
      />
      <SupportContact />
    </SignInFrame>
  );
};

export default CodeScreen;
