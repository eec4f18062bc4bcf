import {once} from 'node:events';
import {createServer, request} from 'node:http';
import type {AddressInfo} from 'node:net';

/** Forwards to `targetUrl`, and records every byte that a client sends to it. */
export async function startRecordingProxy(targetUrl: string) {
  const chunks: Buffer[] = [];
  const server = createServer((incoming, outgoing) => {
    const {method, headers, url} = incoming;
    const forwarded = request(targetUrl + url, {method, headers}, reply => {
      reply.pipe(outgoing.writeHead(reply.statusCode!, reply.headers));
    });
    forwarded.on('error', () => outgoing.destroy());
    incoming.pipe(forwarded);
  });
  server.on('connection', socket =>
    socket.on('data', chunk => chunks.push(chunk)),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    getTraffic: () => Buffer.concat(chunks).toString('latin1'),
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
