export const totalSpent = receipts =>
  receipts.reduce((sum, { spentTzs = 0 }) => sum + spentTzs, 0);
