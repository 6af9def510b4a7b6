export const presentWallet = wallet => ({
  id: wallet.id,
  userId: wallet.userId,
  network: wallet.network,
  phone: wallet.phone,
  accountName: wallet.accountName,
  verified: wallet.status === 'verified',
  status: wallet.status,
  rejectReason: wallet.rejectReason,
  createdAt: wallet.createdAt,
});
