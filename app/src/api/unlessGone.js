/** For a removal: what an earlier try removed, its reply being lost, is no failure. */
export const unlessGone = error => {
  if (error.code !== 'not_found') throw error;
};
