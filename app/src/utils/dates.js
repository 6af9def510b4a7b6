import dayjs from 'dayjs';
import 'dayjs/locale/sw';
import utc from 'dayjs/plugin/utc';
import {
  DAY_MS,
  daysBetween,
  EAST_AFRICA_OFFSET_MS,
  eastAfricaDate,
  HOUR_MS,
  MINUTE_MS,
} from '#core/dates.js';
import i18n from '../i18n';

dayjs.extend(utc);

/** Formats a time, or a `YYYY-MM-DD` date, as it reads in East Africa wherever the phone is. */
const formatter = pattern => moment =>
  dayjs
    .utc(new Date(moment).getTime() + EAST_AFRICA_OFFSET_MS)
    .locale(i18n.language)
    .format(pattern);

export const formatDay = formatter('D MMM');
export const formatDate = formatter('D MMM YYYY');
export const formatDateTime = formatter('D MMM YYYY, HH:mm');

export const formatAgo = (moment, now = Date.now()) => {
  const elapsedMs = now - new Date(moment).getTime();
  if (elapsedMs < MINUTE_MS) return i18n.t('common.ago.now');
  if (elapsedMs < HOUR_MS)
    return i18n.t('common.ago.minutes', {
      count: Math.floor(elapsedMs / MINUTE_MS),
    });
  if (elapsedMs < DAY_MS)
    return i18n.t('common.ago.hours', {
      count: Math.floor(elapsedMs / HOUR_MS),
    });
  return formatDateTime(moment);
};

/** 0 on a campaign's last day. */
export const daysLeft = endDate => daysBetween(eastAfricaDate(), endDate);
