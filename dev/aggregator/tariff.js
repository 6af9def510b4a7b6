export const defaultLimits = () => ({
  mpesa: { minTzs: 1000, maxTzs: 5_000_000 },
  airtel: { minTzs: 1000, maxTzs: 5_000_000 },
  mixx: { minTzs: 1000, maxTzs: 5_000_000 },
  halopesa: { minTzs: 1000, maxTzs: 3_000_000 },
});

export const NETWORKS_WITHOUT_LOOKUP = ['halopesa'];

const PAYOUT_BANDS = [
  { fromTzs: 3_000_000, feeTzs: 9890 },
  { fromTzs: 1_000_000, feeTzs: 8508 },
  { fromTzs: 500_000, feeTzs: 5712 },
  { fromTzs: 200_000, feeTzs: 3180 },
  { fromTzs: 100_000, feeTzs: 1868 },
  { fromTzs: 50_000, feeTzs: 1460 },
  { fromTzs: 20_000, feeTzs: 980 },
  { fromTzs: 10_000, feeTzs: 642 },
  { fromTzs: 0, feeTzs: 430 },
];

export const payoutFee = amountTzs =>
  PAYOUT_BANDS.find(band => amountTzs >= band.fromTzs).feeTzs;

export const collectionFee = amountTzs => Math.round(amountTzs * 0.025);
