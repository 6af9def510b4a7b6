import { totalsOf } from '#core/ledger/totals.js';

export const presentTotals = campaign => ({
  ...totalsOf(campaign),
  donorCount: campaign.donorCount,
});
