const MEGABYTE = 1_048_576;

export const CATEGORIES = [
  'medical',
  'education',
  'community',
  'religious',
  'emergency',
];

export const LANGUAGES = ['sw', 'en'];

/** Both ends of a range are allowed. Text is measured in characters. */
export const LIMITS = {
  donationTzs: { min: 1_000, max: 5_000_000 },
  goalTzs: { min: 50_000, max: 500_000_000 },
  withdrawalTzs: { min: 10_000, max: 1_000_000_000_000 },
  spentTzs: { min: 1, max: 1_000_000_000_000 },
  campaignDays: { min: 7, max: 365 },

  title: { min: 10, max: 80 },
  story: { min: 50, max: 5_000 },
  name: { min: 1, max: 100 },
  message: { min: 0, max: 200 },
  updateText: { min: 1, max: 2_000 },
  receiptNote: { min: 0, max: 200 },
  mission: { min: 1, max: 2_000 },
  registrationNo: { min: 1, max: 60 },
  reason: { min: 1, max: 1_000 },
  search: { min: 0, max: 100 },
  email: { min: 1, max: 254 },

  campaignPhotos: 8,
  updatePhotos: 6,
  updateReceipts: 20,
  photoBytes: 10 * MEGABYTE,
  receiptBytes: 15 * MEGABYTE,
  photoSidePx: 2_048,
  reportsToPause: 3,
};

export const QUICK_AMOUNTS_TZS = [5_000, 10_000, 50_000];
