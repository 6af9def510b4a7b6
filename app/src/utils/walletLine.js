import { NETWORKS } from '#core/networks.js';
import { formatPhone } from '#core/phones.js';

const walletLine = ({ network, phone }) =>
  `${NETWORKS[network].name} · ${formatPhone(phone)}`;

export default walletLine;
