import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ConfirmSheet, IconRow, showToast } from '../../components';
import { useCampaign } from '../../live';
import { voidReceipt } from '../../services/updateService';
import { useUser } from '../../store/session';
import CorrectSheet from './CorrectSheet';
import TakeDownSheet from './TakeDownSheet';

/** What the campaign's owner and staff can do about a wrong or harmful receipt. */
const SpendingActions = ({ receipt }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [open, setOpen] = useState(null);
  const isStaff = useUser()?.role === 'staff';
  const isOwner = useCampaign(receipt.campaignId).data?.viewer?.isOwner;
  const canVoid = (isOwner || isStaff) && !receipt.voided;
  const close = () => setOpen(null);

  const actions = [
    canVoid && { name: 'correct', icon: 'pencil-outline' },
    canVoid && { name: 'void', icon: 'cancel', danger: true },
    isStaff &&
      !receipt.takenDown && {
        name: 'takeDown',
        icon: 'eye-off-outline',
        danger: true,
      },
  ].filter(Boolean);

  return (
    <>
      {actions.length > 0 && (
        <Card flush>
          {actions.map(({ name, ...row }) => (
            <IconRow
              key={name}
              title={t(`updates.${name}.action`)}
              onPress={() => setOpen(name)}
              {...row}
            />
          ))}
        </Card>
      )}
      {open === 'correct' && (
        <CorrectSheet
          receipt={receipt}
          onClose={close}
          onCorrected={() => {
            close();
            showToast(t('updates.correct.done'));
            navigation.goBack();
          }}
        />
      )}
      <ConfirmSheet
        danger
        visible={open === 'void'}
        title={t('updates.void.title')}
        message={t('updates.void.message', { spentTzs: receipt.spentTzs })}
        reasonLabel={t('updates.publicReason')}
        confirmLabel={t('updates.void.confirm')}
        onConfirm={reason => voidReceipt(receipt, { reason })}
        onClose={close}
      />
      <TakeDownSheet
        visible={open === 'takeDown'}
        fileKey={receipt.fileKey}
        onClose={close}
      />
    </>
  );
};

export default SpendingActions;
