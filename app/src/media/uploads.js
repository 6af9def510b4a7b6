import { exists } from '@dr.pogodin/react-native-fs';
import { create } from 'zustand';
import { DAY_MS } from '#core/dates.js';
import { uploadMedia } from '../services/mediaService';
import { onSignOut } from '../store/session';
import { pathOf } from './attachments';

// The server clears away a file that is not attached within a week.
const KEY_LIFE_MS = 6 * DAY_MS;

const FINAL_CODES = ['too_large', 'unsupported_type', 'file_gone'];

/** By attachment id: `{progress}` on its way, then `{key, uploadedAt}` or `{error}`. */
export const useTransfers = create(() => ({}));

onSignOut(() => useTransfers.setState({}, true));

/** True while picked files are being compressed, when no form's value holds them yet. */
export const useIsPreparing = create(() => false);

export const isUploaded = ({ key, uploadedAt } = {}) =>
  Boolean(key) && (!uploadedAt || Date.now() - uploadedAt < KEY_LIFE_MS);

export const isWorthRetrying = error => !FINAL_CODES.includes(error.code);

const transferOf = ({ id }) => useTransfers.getState()[id];
const isOnItsWay = attachment => transferOf(attachment)?.progress !== undefined;

const send = async attachment => {
  // What was removed meanwhile, or belongs to someone who signed out, stays forgotten.
  const report = state =>
    isOnItsWay(attachment) && useTransfers.setState({ [attachment.id]: state });
  if (!isOnItsWay(attachment)) return;

  const path = pathOf(attachment);
  try {
    if (!(await exists(path))) {
      report({ error: { code: 'file_gone' } });
      return;
    }
    const key = await uploadMedia({ ...attachment, path }, progress =>
      report({ progress }),
    );
    report({ key, uploadedAt: Date.now() });
  } catch (error) {
    report({ error });
  }
};

// On a weak line, files sent one after another finish, where files sent together all fail.
let queue = Promise.resolve();

export const startUpload = attachment => {
  if (isOnItsWay(attachment)) return;
  useTransfers.setState({ [attachment.id]: { progress: 0 } });
  queue = queue.then(() => send(attachment));
};

/** Uploads a file unless that is done, under way, or has failed and waits for the user. */
export const ensureUpload = attachment => {
  const transfer = transferOf(attachment);
  if (!isUploaded(attachment) && !isUploaded(transfer) && !transfer?.error)
    startUpload(attachment);
};

export const forgetUpload = ({ id }) =>
  useTransfers.setState({ [id]: undefined });
