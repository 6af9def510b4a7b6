import ipaddr from 'ipaddr.js';
import { dailyLimit } from '../allowances/index.js';
import { keyedHash } from '../keyedHash.js';

// A congregation of 400 on one network, with room for everyone to ask twice.
const CROWD_TEXTS = 1000;
// One IPv6 customer may be given a whole /48: three groups of 16 bits.
const PREFIX_GROUPS = 3;

const shareSpent = dailyLimit({
  en: 'Too many codes were asked for from this internet connection. Use another, or wait.',
  sw: 'Namba nyingi mno za uthibitisho zimeombwa kupitia intaneti hii. Tumia nyingine, au subiri.',
});

function networkOf(ip = '') {
  // Some proxies add the client's port.
  const host = ip.replace(/^\[(.*)\].*$|^([\d.]+):\d+$/, '$1$2');
  if (!ipaddr.isValid(host)) return 'unknown';
  const address = ipaddr.process(host);
  return address.kind() === 'ipv6'
    ? address.parts.slice(0, PREFIX_GROUPS).join(':')
    : address.toString();
}

/** An address's allowance of texts: a tenth of the budget, or more of a small one, but never all. */
export const addressShare = (settings, ip) => ({
  key: `texts:${keyedHash(settings, 'address', networkOf(ip))}`,
  perDay: Math.max(
    Math.ceil(settings.SMS_PER_DAY / 10),
    Math.min(CROWD_TEXTS, Math.floor(settings.SMS_PER_DAY * 0.8)),
  ),
  refuse: shareSpent,
});
