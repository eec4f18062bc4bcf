import {once} from 'node:events';
import {type AddressInfo, connect, createServer, type Socket} from 'node:net';
import {pipeline} from 'node:stream';

export interface DatabaseProxy {
  databaseUrl: string;
  /** While false, connections are closed, as when PostgreSQL is down. */
  setAvailable(isAvailable: boolean): void;
  close(): void;
}

/** Simulates a restart for one application without disturbing PostgreSQL's other clients. */
export async function startDatabaseProxy(
  databaseUrl: string,
): Promise<DatabaseProxy> {
  const url = new URL(databaseUrl);
  const target = {host: url.hostname, port: Number(url.port || 5432)};
  const sockets = new Set<Socket>();
  let isForwarding = true;

  const server = createServer(socket => {
    if (isForwarding) {
      sockets.add(socket);
      pipeline(socket, connect(target), socket, () => sockets.delete(socket));
    } else {
      socket.destroy();
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    databaseUrl: url.href,
    setAvailable(isAvailable) {
      isForwarding = isAvailable;
      sockets.forEach(socket => socket.destroy());
    },
    close: () => server.close(),
  };
}
