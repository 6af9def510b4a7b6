/** `menu` is what a payer dials when no prompt arrives. */
export const NETWORKS = {
  mpesa: {
    name: 'M-Pesa',
    menu: '*150*00#',
    prefixes: ['72', '74', '75', '76', '79'],
  },
  airtel: {
    name: 'Airtel Money',
    menu: '*150*60#',
    prefixes: ['66', '68', '69', '78'],
  },
  mixx: {
    name: 'Mixx by Yas',
    menu: '*150*01#',
    prefixes: ['65', '67', '70', '71', '77'],
  },
  halopesa: {
    name: 'HaloPesa',
    menu: '*150*88#',
    prefixes: ['61', '62', '63'],
  },
};

export const NETWORK_IDS = Object.keys(NETWORKS);

/** The likely network of an E.164 number, or null. Numbers are portable, so the payer decides. */
export const suggestNetwork = phone =>
  NETWORK_IDS.find(id => NETWORKS[id].prefixes.includes(phone.slice(4, 6))) ??
  null;
