import { Observable, retry } from 'rxjs';
import { io } from 'socket.io-client';

import { SECOND_MS } from '@utils/time';

const MAX_RECONNECT_DELAY_MS = 30 * SECOND_MS;
const REFUSED_RETRY_DELAY_MS = 10 * SECOND_MS;

export function observeSocketChanges(
  apiUrl: string,
  getAccessToken: () => string,
): Observable<void> {
  return new Observable<void>((subscriber) => {
    const { origin, pathname } = new URL(`${apiUrl.replace(/\/$/, '')}/socket.io`);
    const socket = io(origin, {
      path: pathname,
      // Long polling would need sticky sessions.
      transports: ['websocket'],
      forceNew: true,
      reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
      auth: (send) => send({ token: getAccessToken() }),
    });
    socket.on('changed', () => subscriber.next());
    // Events that were emitted while the socket was closed are lost.
    socket.on('connect', () => subscriber.next());
    socket.on('connect_error', (error) => {
      // Socket.IO does not reconnect after a refusal. The subscriber's next HTTP request
      // refreshes the expired access token, which the retry then sends.
      if (!socket.active) {
        subscriber.next();
        subscriber.error(error);
      }
    });
    return () => socket.close();
  }).pipe(retry({ delay: REFUSED_RETRY_DELAY_MS }));
}
