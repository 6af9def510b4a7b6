import proxyAddress from 'proxy-addr';

/** Bounds the open sockets. A whole mobile network can share one address, but none may take all. */
export function createSeats({ TRUST_PROXY }, most = 50_000) {
  const isOurProxy = (_address, hop) => hop < TRUST_PROXY;
  const takenBy = new Map();
  let taken = 0;

  function count(address, change) {
    taken += change;
    takenBy.set(address, (takenBy.get(address) ?? 0) + change);
    if (takenBy.get(address) === 0) takenBy.delete(address);
  }

  return {
    taken: () => taken,

    /** Holds a seat until the request's socket closes, if there is one to be had. */
    take(req) {
      const address = proxyAddress(req, isOurProxy);
      if (taken >= most || takenBy.get(address) >= most / 2) return false;
      count(address, 1);
      req.socket.on('close', () => count(address, -1));
      return true;
    },
  };
}
