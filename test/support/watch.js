import { once } from 'node:events';
import { WebSocket } from 'ws';
import { eventually } from './eventually.js';

/** Watches a campaign's live socket at a server, from its snapshot on. */
export async function watch(server, campaign, options) {
  const socket = new WebSocket(
    `${server.url.replace('http', 'ws')}/live/campaigns/${campaign.id}`,
    options,
  );
  const frames = [];
  socket.on('message', data => frames.push(JSON.parse(data)));
  await once(socket, 'message');
  return {
    socket,
    frames,
    /** The first frame, past or to come, of this type or that passes this test. */
    frame: wanted =>
      eventually(
        () =>
          frames.find(
            typeof wanted === 'string' ? ({ type }) => type === wanted : wanted,
          ) ?? null,
      ),
    close: () => socket.terminate(),
  };
}
