import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { itemsOf } from '../../api';
import {
  BalanceBanner,
  Card,
  Empty,
  Fact,
  Screen,
  Unloaded,
} from '../../components';
import useWithdrawals from '../../hooks/useWithdrawals';
import { useCampaign, useCampaignTotals, useLiveCampaign } from '../../live';
import { useWallets } from '../../services/walletService';
import { isOpenWithdrawal } from '../../services/withdrawalService';
import WithdrawalForm from './WithdrawalForm';
import WithdrawalProgress from './WithdrawalProgress';
import { MIN_WITHDRAWAL_TZS, obstacleTo } from './withdrawalRules';

const OBSTACLE_LOOKS = {
  stopped: { icon: 'shield-alert-outline', tone: 'danger' },
  overdrawn: { icon: 'scale-unbalanced', tone: 'danger' },
  open: { icon: 'clock-outline', tone: 'warning' },
};

const WithdrawScreen = ({ route }) => {
  const { t } = useTranslation();
  const { campaignId } = route.params;
  const campaign = useCampaign(campaignId);
  const totals = useCampaignTotals(campaignId);
  const wallets = useWallets();
  const withdrawals = useWithdrawals(campaignId);
  useLiveCampaign(campaignId);

  // An open withdrawal takes the form's place, and stays on screen to show how it ended.
  const [followedId, follow] = useState(null);
  const open = itemsOf(withdrawals).find(isOpenWithdrawal);
  if (open && open.id !== followedId) follow(open.id);
  const followed = itemsOf(withdrawals).find(({ id }) => id === followedId);
  if (followed) {
    return (
      <WithdrawalProgress
        withdrawal={followed}
        onRefresh={withdrawals.refetch}
        onStartAgain={() => follow(null)}
      />
    );
  }

  const awaited = followedId
    ? withdrawals
    : [campaign, wallets].find(query => !query.data);
  if (awaited) {
    return (
      <Screen title={t('withdraw.title')}>
        <Unloaded query={awaited} />
      </Screen>
    );
  }

  const { code, supportContact } = campaign.data;
  const obstacle = obstacleTo(campaign.data, totals);
  if (!obstacle) {
    return (
      <WithdrawalForm
        campaign={campaign.data}
        wallets={wallets.data}
        availableTzs={totals.availableTzs}
        onRequested={follow}
      />
    );
  }
  return (
    <Screen title={t('withdraw.title')} onRefresh={campaign.refetch}>
      <BalanceBanner availableTzs={totals.availableTzs} />
      <Empty
        icon="wallet-outline"
        {...OBSTACLE_LOOKS[obstacle]}
        title={t(`withdraw.obstacle.${obstacle}.title`)}
        message={t(`withdraw.obstacle.${obstacle}.message`, {
          minTzs: MIN_WITHDRAWAL_TZS,
          pendingTzs: totals.pendingTzs,
          code,
        })}
      />
      {supportContact ? (
        <Card>
          <Fact label={t('donate.facts.support')} value={supportContact} />
        </Card>
      ) : null}
    </Screen>
  );
};

export default WithdrawScreen;
