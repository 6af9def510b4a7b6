import i18n from '../i18n';

/** A refusal from the server, or `network` when no answer of the server's came back. */
export class ApiError extends Error {
  constructor(response) {
    const details = response?.data?.error ?? {};
    super(details.message);
    this.name = 'ApiError';
    this.status = response?.status;
    this.code = details.code ?? 'network';
    this.fields = details.fields;
    this.details = details;
    this.retryAfterS = Number(response?.headers?.['retry-after']) || undefined;
  }
}

/** After a refusal nothing has happened. After any other failure the outcome is unknown. */
export const isRefusal = error =>
  error.code !== 'network' && error.status < 500;

export const errorMessage = error => {
  if (error.code === 'network') return i18n.t('common.errors.network');
  return error.details?.message ?? i18n.t('common.errors.unexpected');
};
