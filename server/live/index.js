import { STATUS_CODES } from 'node:http';
import { WebSocketServer } from 'ws';
import { listenForChanges } from '../db/index.js';
import { Room } from './room.js';
import { createSeats } from './seats.js';
import { createCampaignReader } from './state.js';

const PATH = /^\/live\/campaigns\/([\w-]{1,100})\/?(\?|$)/;
const HEARTBEAT_MS = 25_000;

function refuse(socket, status) {
  const response = `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\nContent-Length: 0\r\n\r\n`;
  socket.end(response, () => socket.destroy());
}

/** Serves `/live/campaigns/:id` on an HTTP server. */
export function startLive(server, services) {
  const { db, log } = services;
  const sockets = new WebSocketServer({
    noServer: true,
    clientTracking: false,
    maxPayload: 256,
  });
  const rooms = new Map();
  const hub = {
    db,
    log,
    readCampaign: createCampaignReader(db),
    close: (id, room) => rooms.get(id) === room && rooms.delete(id),
  };
  const seats = createSeats(services.settings);
  let isStopped = false;

  const refreshAll = () => rooms.forEach(room => room.refresh());

  server.on('upgrade', (req, socket, head) => {
    socket.on('error', socket.destroy);
    const id = PATH.exec(req.url)?.[1];
    if (!id || isStopped || !seats.take(req)) {
      refuse(socket, id ? 503 : 404);
      return;
    }
    if (!rooms.has(id)) rooms.set(id, new Room(id, hub));
    rooms.get(id).join({
      accept: onOpen => sockets.handleUpgrade(req, socket, head, onOpen),
      refuse: status => refuse(socket, status),
    });
  });

  const stopListening = listenForChanges(services, {
    onChange: ids => ids.forEach(id => rooms.get(id)?.refresh()),
    onUnknownChanges: refreshAll,
  });

  const heartbeat = setInterval(() => {
    rooms.forEach(room => room.watchers.forEach(watcher => watcher.ping()));
    // In case the line to the database has died without a word.
    refreshAll();
  }, HEARTBEAT_MS);

  return {
    socketCount: seats.taken,
    async stop() {
      isStopped = true;
      clearInterval(heartbeat);
      sockets.close();
      rooms.forEach(room => room.clear(503));
      await stopListening();
    },
  };
}
