import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';
import { MIN_WITHDRAWAL_TZS, strandedBy } from './withdrawalRules';

const RemainderWarning = ({ quote, availableTzs, onChoose }) => {
  const { t } = useTranslation();
  const stranded = strandedBy(quote, availableTzs);
  if (!stranded) return null;
  const { remainderTzs, betterTzs } = stranded;
  return (
    <Notice
      tone="warning"
      title={t('withdraw.remainder.title', { remainderTzs })}
      action={
        betterTzs && {
          label: t('withdraw.remainder.action', { betterTzs }),
          onPress: () => onChoose(betterTzs),
        }
      }
    >
      {t('withdraw.remainder.message', { minTzs: MIN_WITHDRAWAL_TZS })}
    </Notice>
  );
};

export default RemainderWarning;
