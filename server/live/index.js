export const startLive = () => ({ stop() {} });
