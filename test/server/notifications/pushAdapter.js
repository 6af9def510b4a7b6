/** What the adapter was handed. A test puts errors in `failures` to have it throw them. */
export const pushes = [];
export const failures = [];

export default () => ({
  send({ notification, tokens }) {
    if (failures.length > 0) throw failures.pop();
    pushes.push({ notification, tokens });
    return {
      deadTokens: tokens
        .map(({ token }) => token)
        .filter(token => token.startsWith('dead')),
    };
  },
});
