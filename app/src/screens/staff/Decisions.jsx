import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet, showToast } from '../../components';
import useOnline from '../../hooks/useOnline';
import { decide } from '../../services/staffService';

const APPROVE = { decision: 'approve', reasonOptional: true };
const REJECT = { decision: 'reject', danger: true };

function choicesFor(type, item) {
  if (type === 'report')
    return [{ decision: 'approve', danger: true }, { decision: 'reject' }];
  if (type === 'hidden' || type === 'exception')
    return [{ decision: 'approve' }];
  const isStopped =
    item.status === 'approved' || item.warnings?.includes('payouts_stopped');
  return isStopped ? [REJECT] : [APPROVE, REJECT];
}

const Decisions = ({ type, item, onDecided }) => {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const [chosen, setChosen] = useState(null);
  const wordOf = ({ decision }, word) =>
    t(`staff.queues.${type}.${decision}.${word}`, { netTzs: item.netTzs });

  const confirm = async reason => {
    await decide(type, item, chosen.decision, reason);
    showToast(t('staff.decided'));
    onDecided();
  };

  return (
    <>
      {choicesFor(type, item).map(choice => (
        <Button
          key={choice.decision}
          label={wordOf(choice, 'action')}
          variant={choice.decision === 'approve' ? 'primary' : 'secondary'}
          disabled={!isOnline}
          onPress={() => setChosen(choice)}
        />
      ))}
      {chosen && (
        <ConfirmSheet
          visible
          danger={chosen.danger}
          title={wordOf(chosen, 'action')}
          message={wordOf(chosen, 'effect')}
          reasonLabel={t(
            type === 'exception' ? 'staff.whatWasDone' : 'common.reason',
          )}
          reasonOptional={chosen.reasonOptional}
          onConfirm={confirm}
          onClose={() => setChosen(null)}
        />
      )}
    </>
  );
};

export default Decisions;
