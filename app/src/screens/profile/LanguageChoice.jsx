import { useMutation } from '@tanstack/react-query';
import { RadioCards, showError } from '../../components';
import { LANGUAGE_OPTIONS } from '../../constants/languages';
import { setLanguage, useLanguage } from '../../i18n';
import { saveProfile } from '../../services/accountService';

/** The app changes at once. The account, which sets the language of texts, follows once there is a signal. */
const LanguageChoice = () => {
  const { mutate: save } = useMutation({
    mutationFn: language => saveProfile({ language }),
    networkMode: 'online',
    scope: { id: 'language' },
    onError: error => showError(error),
  });
  const choose = language => {
    setLanguage(language);
    save(language);
  };

  return (
    <RadioCards
      options={LANGUAGE_OPTIONS}
      columns={2}
      value={useLanguage()}
      onChange={choose}
    />
  );
};

export default LanguageChoice;
