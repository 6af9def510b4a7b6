export const STATE_LOOKS = {
  draft: { tone: 'neutral', icon: 'pencil-outline' },
  pending_review: { tone: 'warning', icon: 'clock-outline' },
  rejected: { tone: 'danger' },
  paused: { tone: 'warning', icon: 'pause-circle-outline' },
  ended: { tone: 'neutral', icon: 'flag-checkered' },
  hidden: { tone: 'danger', icon: 'eye-off-outline' },
};
