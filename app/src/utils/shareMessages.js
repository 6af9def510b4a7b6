import { formatTzs } from '#core/money.js';
import i18n from '../i18n';
import { titleOf } from './campaignTitle';
import { formatDateTime } from './dates';

// WhatsApp has no way to escape its formatting marks, so look-alikes stand in for them.
const LOOK_ALIKES = { '*': '∗', _: '＿', '~': '∼', '`': 'ˋ' };

const plain = text => text.replace(/[*_~`]/g, mark => LOOK_ALIKES[mark]);

const bold = text => `*${text}*`;

const headingOf = campaign => bold(plain(titleOf(campaign)));

const paragraphs = (...groups) =>
  groups.map(lines => lines.filter(Boolean).join('\n')).join('\n\n');

const invitationTo = ({ status, shareUrl }) => [
  status === 'active'
    ? i18n.t('share.message.donate')
    : i18n.t('share.message.inspect'),
  shareUrl,
];

export const linkMessage = campaign =>
  paragraphs([headingOf(campaign)], invitationTo(campaign));

const lineFor = ({ anonymous, donorName, amountTzs }, at) => {
  const name =
    anonymous || !donorName ? i18n.t('common.anonymous') : plain(donorName);
  return `${at + 1}. ${name} – ${formatTzs(amountTzs).replace(' ', '\u00a0')}`;
};

export const listMessage = (
  campaign,
  { donations, totalTzs, earlierTzs, at },
) =>
  paragraphs(
    [
      headingOf(campaign),
      i18n.t('share.message.asOf', { time: formatDateTime(at) }),
    ],
    [
      earlierTzs > 0 &&
        i18n.t('share.message.latest', { count: donations.length }),
      ...donations.map(lineFor),
    ],
    [
      earlierTzs > 0 && i18n.t('share.message.earlier', { earlierTzs }),
      bold(i18n.t('share.message.total', { totalTzs })),
      i18n.t('share.message.goal', { goalTzs: campaign.goalTzs }),
      campaign.status === 'active' &&
        totalTzs < campaign.goalTzs &&
        i18n.t('share.message.toGo', { toGoTzs: campaign.goalTzs - totalTzs }),
    ],
    invitationTo(campaign),
  );
