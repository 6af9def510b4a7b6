import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ButtonRow,
  ConfirmSheet,
  Destination,
  showToast,
} from '../../components';
import useOnline from '../../hooks/useOnline';
import { decide } from '../../services/staffService';

const APPROVE = { decision: 'approve', reasonOptional: true };
const PAY = { ...APPROVE, variant: 'money' };
const REJECT = { decision: 'reject', variant: 'danger' };

function choicesFor(type, item) {
  if (type === 'report')
    return [{ decision: 'reject' }, { decision: 'approve', variant: 'danger' }];
  if (type === 'hidden' || type === 'exception')
    return [{ decision: 'approve' }];
  const isStopped =
    item.status === 'approved' || item.warnings?.includes('payouts_stopped');
  if (isStopped) return [REJECT];
  return [REJECT, type === 'withdrawal' ? PAY : APPROVE];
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
      <ButtonRow>
        {choicesFor(type, item).map(choice => (
          <Button
            key={choice.decision}
            label={wordOf(choice, 'action')}
            variant={
              choice.decision === 'approve' ? choice.variant : 'secondary'
            }
            disabled={!isOnline}
            onPress={() => setChosen(choice)}
          />
        ))}
      </ButtonRow>
      {chosen && (
        <ConfirmSheet
          visible
          variant={chosen.variant}
          title={wordOf(chosen, 'action')}
          message={wordOf(chosen, 'effect')}
          reasonLabel={t(
            type === 'exception' ? 'staff.whatWasDone' : 'common.reason',
          )}
          reasonOptional={chosen.reasonOptional}
          onConfirm={confirm}
          onClose={() => setChosen(null)}
        >
          {chosen === PAY && <Destination wallet={item.wallet} />}
        </ConfirmSheet>
      )}
    </>
  );
};

export default Decisions;
