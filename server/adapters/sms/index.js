import { loadAdapter } from '../loadAdapter.js';
import { withinTime } from '../withinTime.js';
import { createHttpSms } from './http.js';
import { isHttp } from './settings.js';

export { deliverText, sendText, smsBudget } from './budget.js';
export { smsSettings } from './settings.js';

/** The SMS interface: `send({to, text})`, which throws unless the text was taken in time. */
export async function openSms(settings, env) {
  const adapter = isHttp(settings)
    ? createHttpSms(settings)
    : await loadAdapter('SMS_ADAPTER', env, ['send']);

  return {
    send: ({ to, text }) =>
      withinTime(settings.SMS_TIMEOUT_MS, signal =>
        adapter.send({ to, text, signal }),
      ),
  };
}
