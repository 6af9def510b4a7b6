const storage = 'KeystoreAESGCM_NoAuth';

const serviceOf = options => options?.service ?? '';

// Apart from localStorage, which is async-storage's: clearing one must not clear the other.
const vault = () => caches.open('keychain');
const addressOf = options => `/keychain/${serviceOf(options)}`;

export const keychain = {
  async setGenericPasswordForOptions(options, username, password) {
    if (!username || !password) {
      throw Object.assign(
        new Error('you passed empty or null username/password'),
        { code: 'E_INVALID_PARAMETERS' },
      );
    }
    await (
      await vault()
    ).put(addressOf(options), Response.json({ username, password }));
    return { service: serviceOf(options), storage };
  },
  async getGenericPasswordForOptions(options) {
    const stored = await (await vault()).match(addressOf(options));
    return stored
      ? { ...(await stored.json()), service: serviceOf(options), storage }
      : false;
  },
  async resetGenericPasswordForOptions(options) {
    await (await vault()).delete(addressOf(options));
    return true;
  },
};
