import i18n from '../i18n';

/** A campaign whose title is withheld goes by its code. */
export const titleOf = ({ title, code }) =>
  title ?? i18n.t('common.campaignByCode', { code });
