import { isUnavailable } from '../db/index.js';
import { ApiError, errors } from './errors.js';
import { languageOf } from './language.js';
import { sendJson } from './replies.js';

export const BUSY = errors.busy({ retryAfterS: 1 });

function answerTo(error) {
  if (error instanceof ApiError) return error;
  // Express and its body parser mark what was the client's fault with a 4xx status.
  if (error.status === 404) return errors.notFound();
  if (error.status === 413) return errors.tooLarge();
  if (error.status >= 400 && error.status < 500) return errors.malformed();
  return isUnavailable(error) ? BUSY : null;
}

export const answerFailures = log => (err, req, res, _next) => {
  const known = answerTo(err);
  const clientLeft = err.code === 'ERR_STREAM_PREMATURE_CLOSE';
  if (!known && !clientLeft)
    log.error(
      { err, method: req.method, route: req.route?.path },
      'request failed',
    );
  if (res.headersSent) {
    res.destroy();
    return;
  }

  const answer = known ?? errors.internal();
  res.removeHeader('Content-Disposition');
  if (answer.details.retryAfterS)
    res.setHeader('Retry-After', answer.details.retryAfterS);
  sendJson(
    req,
    res,
    { error: answer.describe(languageOf(req)) },
    answer.status,
  );
};
