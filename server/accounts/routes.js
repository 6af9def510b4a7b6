import { z } from 'zod';
import { code, name, optional, phone, profileFields } from '#core/fields.js';
import { fields, paging, wholeList } from '../http/index.js';
import { askToChangeNumber, changeNumber } from './changeNumber.js';
import { copyOfData } from './dataCopy.js';
import { deleteAccount, deletionBlockers } from './deletion.js';
import { listDevices, removeDevice } from './devices.js';
import { editProfile, findAccount, presentUser } from './profile.js';
import { sendSignInCode, signIn } from './signIn.js';
import { refreshTokens } from './tokens.js';

export const routes = [
  {
    method: 'post',
    path: '/auth/otp',
    summary: 'Text a sign-in code to a number',
    access: 'public',
    body: z.object(fields({ phone })),
    status: 202,
    handle: ({ body, req, language }, services) =>
      sendSignInCode(services, { ...body, ip: req.ip, language }),
  },
  {
    method: 'post',
    path: '/auth/verify',
    summary: 'Sign in with a code, making the account if the number is new',
    access: 'public',
    body: z.object(fields({ phone, code, deviceName: optional(name) })),
    handle: ({ body, language }, services) =>
      signIn(services, { ...body, language }),
  },
  {
    method: 'post',
    path: '/auth/refresh',
    summary: 'Trade a refresh token for a new pair of tokens',
    access: 'public',
    body: z.object({ refreshToken: z.string() }),
    handle: ({ body }, services) => refreshTokens(services, body.refreshToken),
  },
  {
    method: 'post',
    path: '/auth/sign-out',
    summary: 'Sign this device out',
    access: 'user',
    status: 204,
    handle: ({ user }, { db }) => removeDevice(db, user, user.deviceId),
  },
  {
    method: 'get',
    path: '/me',
    summary: 'The signed-in user',
    access: 'user',
    handle: async ({ user }, { db }) =>
      presentUser(await findAccount(db, user)),
  },
  {
    method: 'patch',
    path: '/me',
    summary: 'Change profile details',
    access: 'user',
    body: z.object(fields(profileFields)).partial(),
    handle: ({ user, body }, { db }) => editProfile(db, user, body),
  },
  {
    method: 'get',
    path: '/me/devices',
    summary: 'The devices that are signed in',
    access: 'user',
    query: z.object(paging),
    handle: ({ user, query }, { db }) => listDevices(db, user, query),
  },
  {
    method: 'delete',
    path: '/me/devices/:id',
    summary: 'Sign a device out',
    access: 'user',
    status: 204,
    handle: ({ user, params }, { db }) => removeDevice(db, user, params.id),
  },
  {
    method: 'post',
    path: '/me/phone',
    summary:
      'Start a change of number, by texting a code to the old one and to the new',
    access: 'user',
    body: z.object(fields({ phone })),
    status: 202,
    handle: ({ user, body, req }, services) =>
      askToChangeNumber(services, user, { ...body, ip: req.ip }),
  },
  {
    method: 'post',
    path: '/me/phone/verify',
    summary: 'Finish a change of number, with both codes',
    access: 'user',
    body: z.object(fields({ phone, code, oldCode: code })),
    handle: ({ user, body }, services) => changeNumber(services, user, body),
  },
  {
    method: 'get',
    path: '/me/export',
    summary: 'Everything held about the user',
    access: 'user',
    handle: ({ user }, services) => copyOfData(services, user),
  },
  {
    method: 'get',
    path: '/me/deletion-blockers',
    summary: 'The campaigns whose money keeps the account from being deleted',
    access: 'user',
    handle: async ({ user }, { db }) =>
      wholeList(await deletionBlockers(db, user)),
  },
  {
    method: 'delete',
    path: '/me',
    summary: 'Delete the account, keeping amounts and references',
    access: 'user',
    status: 204,
    handle: ({ user }, { db }) => deleteAccount(db, user),
  },
  {
    method: 'get',
    path: '/support',
    summary: 'Whom to ask for help, also for someone who cannot sign in',
    access: 'public',
    handle: (_call, { settings }) => ({
      contact: settings.SUPPORT_CONTACT ?? null,
    }),
  },
];
