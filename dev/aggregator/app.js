import express from 'express';
import { brokenFields } from './protocol.js';

/** Serves the protocol's calls over HTTP, logging each one as it arrives. */
export function aggregatorApp({
  token,
  calls,
  log,
  misbehaviours,
  isDown,
  approve,
}) {
  const app = express().set('etag', false).use(express.json());

  for (const [name, call] of Object.entries(calls)) {
    app[call.method](call.path, (request, response) => {
      const input = { ...request.query, ...request.body, ...request.params };
      const reply = ([status, body]) => response.status(status).json(body);
      log.push({ call: name, ...input });

      if (isDown()) {
        return reply([503, { reason: 'outage' }]);
      }
      if (request.get('authorization') !== `Bearer ${token}`) {
        return reply([401, { reason: 'bad_token' }]);
      }
      const fields = brokenFields(call, input);
      if (fields.length > 0) {
        return reply([400, { reason: 'bad_request', fields }]);
      }
      const answer = () => call.answer(input);
      const misbehave = misbehaviours.takeFor(name, input);
      return misbehave
        ? misbehave({ answer, reply, response, approve })
        : reply(answer());
    });
  }
  return app;
}
