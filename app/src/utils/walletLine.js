import { NETWORKS } from '#core/networks.js';
import { formatPhone } from '#core/phones.js';

const NO_BREAK_SPACE = '\u00a0';

const walletLine = ({ network, phone }) =>
  `${NETWORKS[network].name} · ${formatPhone(phone).replace(/ /g, NO_BREAK_SPACE)}`;

export default walletLine;
