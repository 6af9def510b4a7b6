import { api } from '../api';

/** Makes one record under `path` for this key, however often it is tried, with the latest fields. */
export const createOnce = (path, fields, idempotencyKey) =>
  api
    .post(path, fields, { headers: { 'Idempotency-Key': idempotencyKey } })
    .catch(error => {
      if (error.code !== 'idempotency_conflict') throw error;
      // An earlier try arrived though its reply was lost, and the form has changed since.
      return api.patch(`${path}/${error.details.id}`, fields);
    });
