import { setting } from '../../settings.js';
import { loadAdapter } from '../loadAdapter.js';
import { withinTime } from '../withinTime.js';

const TIMEOUT_MS = 15_000;

export const pushSettings = () => ({ PUSH_ADAPTER: setting.text().optional() });

/**
 * The push interface, or null when no adapter is named. `send({notification, tokens})` throws
 * unless the push was taken in time, and gives the tokens that the provider no longer knows.
 */
export async function openPush(settings, env) {
  if (!settings.PUSH_ADAPTER) return null;
  const adapter = await loadAdapter('PUSH_ADAPTER', env, ['send']);
  return {
    async send(push) {
      const answer = await withinTime(TIMEOUT_MS, signal =>
        adapter.send({ ...push, signal }),
      );
      return answer?.deadTokens ?? [];
    },
  };
}
