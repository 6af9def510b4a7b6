export const pushSettings = () => ({});
export const openPush = () => null;
