const ofCall = (call, labels) =>
  Object.entries(labels).map(([how, label]) => ({ call, how, label }));

/** What the page offers to do to the next call of each kind. */
export const CALL_MISBEHAVIOURS = [
  {
    title: 'The next payment request',
    choices: ofCall('collections', {
      error: 'Gets a 500',
      errorAfterTaking: 'Gets a 500, yet prompts',
      timeoutAfterTaking: 'Times out, yet prompts',
      refuse: 'Is refused',
      callbackFirst: 'Is paid before the reply',
    }),
  },
  {
    title: 'The next payout',
    choices: ofCall('payouts', {
      cooldown: 'Meets a 60 s cooldown',
      emptyFloat: 'Meets an empty float',
      timeout: 'Times out',
      timeoutAfterTaking: 'Times out, yet is taken',
      callbackFirst: 'Is paid before the reply',
    }),
  },
];

export const CALLBACK_CHOICES = {
  once: 'Arrives once',
  lost: 'Is lost',
  repeated: 'Is repeated',
  twiceAtOnce: 'Comes twice at once',
  outOfOrder: 'Comes out of order',
  amountAsText: 'Has "10000.00" as text',
  otherAmount: 'Has another amount',
  withoutAmount: 'Lacks the amount',
  unsigned: 'Is unsigned',
};
