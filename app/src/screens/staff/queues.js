import { formatTzs } from '#core/money.js';
import walletLine from '../../utils/walletLine';
import CampaignCase from './CampaignCase';
import ExceptionCase from './ExceptionCase';
import OrgCase from './OrgCase';
import ReportCase from './ReportCase';
import WalletCase from './WalletCase';
import WithdrawalCase from './WithdrawalCase';

const aboutTarget = {
  Case: ReportCase,
  summarise: ({ target, reason }) => [
    target.title ?? target.name ?? target.campaign.title,
    reason,
  ],
  ownerOf: ({ target }) => target.ownerId ?? target.campaign.ownerId,
};

/**
 * Each queue, the most urgent first. `summarise(item, t)` gives a row's two lines, `Case` shows all
 * that is needed to judge an item, and `ownerOf` names the one person who may not.
 */
const QUEUES = {
  withdrawal: {
    icon: 'bank-transfer-out',
    Case: WithdrawalCase,
    summarise: ({ amountTzs, campaign }) => [
      formatTzs(amountTzs),
      campaign.title,
    ],
    ownerOf: ({ owner }) => owner.id,
  },
  exception: {
    icon: 'alert-decagram-outline',
    Case: ExceptionCase,
    summarise: ({ kind, reference }, t) => [
      t(`staff.exceptions.${kind}.title`),
      reference,
    ],
    ownerOf: ({ campaign }) => campaign?.ownerId,
  },
  report: { icon: 'flag-outline', ...aboutTarget },
  campaign: {
    icon: 'bullhorn-outline',
    Case: CampaignCase,
    summarise: ({ title, owner }) => [title, owner.displayName],
    ownerOf: ({ ownerId }) => ownerId,
  },
  org: {
    icon: 'office-building-outline',
    Case: OrgCase,
    summarise: ({ name, registrationNo }) => [name, registrationNo],
    ownerOf: ({ ownerId }) => ownerId,
  },
  wallet: {
    icon: 'wallet-outline',
    Case: WalletCase,
    summarise: wallet => [wallet.accountName, walletLine(wallet)],
    ownerOf: ({ ownerId }) => ownerId,
  },
  hidden: { icon: 'eye-off-outline', ...aboutTarget },
};

export default QUEUES;
