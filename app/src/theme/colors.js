export const colors = {
  navy: '#0A3D62',
  night: '#061C2E',
  teal: '#15AABF',
  accent: '#00B4CC',
  link: '#007C8C',
  money: '#047857',
  coin: '#34D399',
  danger: '#B91C1C',
  page: '#F4F5F7',
  card: '#FFFFFF',
  border: '#E5E7EB',
  outline: '#C4CAD4',
  text: '#111827',
  muted: '#5B6472',
  placeholder: '#6B7280',
  white: '#FFFFFF',
  whiteSoft: '#DDEEF5',
  ring: 'rgba(255, 255, 255, 0.07)',
  glass: 'rgba(7, 42, 68, 0.68)',
  scrim: 'rgba(6, 20, 33, 0.55)',
};

/** A tint, and the ink that reads on it at 4.5:1 or better. */
export const tones = {
  success: { tint: '#DCFCE7', ink: '#166534' },
  warning: { tint: '#FEF3C7', ink: '#92400E' },
  danger: { tint: '#FEE2E2', ink: '#991B1B' },
  info: { tint: '#E3F6F9', ink: '#0B5C6B' },
  neutral: { tint: '#E9ECF0', ink: '#414A58' },
};

export const gradients = {
  brand: [
    { offset: 0, stopColor: colors.navy },
    // This stop keeps most of a banner dark enough for white text.
    { offset: 0.68, stopColor: '#0E6C8A' },
    { offset: 1, stopColor: colors.teal },
  ],
  money: [
    { offset: 0, stopColor: '#059669' },
    { offset: 1, stopColor: '#10B981' },
  ],
  overPhoto: [
    { offset: 0, stopColor: colors.night, stopOpacity: 0 },
    { offset: 0.3, stopColor: colors.night, stopOpacity: 0.66 },
    { offset: 1, stopColor: colors.night, stopOpacity: 0.92 },
  ],
};

/** One colour for each place that money can be, the same as on the web pages and PDFs. */
export const moneyColors = {
  spentTzs: colors.money,
  awaitingReceiptsTzs: '#F59E0B',
  feesTzs: '#9CA3AF',
  pendingTzs: colors.navy,
  availableTzs: colors.accent,
};

export const categoryColors = {
  medical: {
    sky: '#D9F3F4',
    far: '#A5E0E4',
    near: '#4DBAC6',
    ink: '#0B6577',
    spot: '#F2685C',
  },
  education: {
    sky: '#E0E9FB',
    far: '#B7CAF3',
    near: '#7C9DE3',
    ink: '#27458F',
    spot: '#F7B733',
  },
  community: {
    sky: '#E1F5E6',
    far: '#AEE0BD',
    near: '#62BD88',
    ink: '#1B6644',
    spot: '#F7B733',
  },
  religious: {
    sky: '#EFE7FA',
    far: '#D3C2F0',
    near: '#A78BDB',
    ink: '#52358F',
    spot: '#F7B733',
  },
  emergency: {
    sky: '#FEEBDC',
    far: '#FBCBA6',
    near: '#F39A62',
    ink: '#9A3A16',
    spot: '#E5483B',
  },
};

/** Takes a name from `colors`, or a colour that came from the theme already. */
export const colorOf = color => colors[color] ?? color;
