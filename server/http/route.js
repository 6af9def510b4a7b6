import { promisify } from 'node:util';
import express from 'express';
import { errors } from './errors.js';
import { idempotencyOf } from './idempotency.js';
import { languageOf } from './language.js';
import { sendJson } from './replies.js';
import { validate } from './validation.js';

/**
 * @typedef {object} Route
 * @property {'get' | 'post' | 'patch' | 'delete'} method
 * @property {string} path
 * @property {string} summary one line, for /openapi.json
 * @property {'machine' | 'public' | 'optional' | 'user' | 'staff'} access `machine` has no user and
 *   no rate limit. `public` overlooks a bad token. `optional` refuses one, since its answer depends
 *   on who asks
 * @property {import('zod').ZodObject} [query]
 * @property {import('zod').ZodObject} [body] without one, the body is left unread for `handle`
 * @property {Record<string, import('zod').ZodType>} [consumes] describes such a body, by media type
 * @property {'required' | 'optional'} [idempotency]
 * @property {number} [status] 200 unless given; 204 sends nothing
 * @property {string} [produces] the media type, when `handle` writes to `res` itself
 * @property {(call: Call, services: object) => Promise<unknown>} handle
 *
 * @typedef {object} Call
 * @property {?{id: string, role: string, deviceId: string}} user
 * @property {object} params
 * @property {object} query
 * @property {object} body
 * @property {{idempotencyKey: ?string, requestHash: ?string}} idempotency
 * @property {'sw' | 'en'} language
 * @property {express.Request} req
 * @property {express.Response} res
 */

const PATH_PARAMETER = /^[\w.-]{1,100}$/;

// The largest body, a story written wholly in escaped emoji, is 60 KB.
const readJson = promisify(express.json({ limit: '128kb', type: () => true }));

class Call {
  constructor(req, res, user) {
    this.req = req;
    this.res = res;
    this.user = user;
    this.params = req.params;
  }

  get language() {
    return languageOf(this.req);
  }
}

/** Takes a request through a route: who may ask, what they sent, the handler, the reply. */
export async function serveRoute(route, req, res, { services, admit }) {
  const call = new Call(
    req,
    res,
    route.access === 'machine' ? null : await admit(req, route),
  );
  if (!Object.values(req.params).every(value => PATH_PARAMETER.test(value)))
    throw errors.notFound();
  if (route.query) call.query = validate(route.query, req.query);
  if (route.body) {
    await readJson(req, res);
    call.body = validate(route.body, req.body);
  }
  if (route.idempotency) {
    call.idempotency = idempotencyOf(call, {
      isRequired: route.idempotency === 'required',
    });
  }

  const result = await route.handle(call, services);
  if (route.status === 204) res.writeHead(204).end();
  else if (!route.produces) sendJson(req, res, result, route.status);
}
