export const smsSettings = () => ({});
export const openSms = () => null;
