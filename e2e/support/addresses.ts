import {userInfo} from 'node:os';

const {
  SERVER_PORT = '3100',
  MOCK_PORT = '4110',
  PREVIEW_PORT = '5273',
} = process.env;

/** They differ from the ports of `npm run dev`, so both can run at once. */
export const PORTS = {SERVER_PORT, MOCK_PORT, PREVIEW_PORT};

export const SERVER_URL = `http://127.0.0.1:${SERVER_PORT}`;
export const MOCK_URL = `http://127.0.0.1:${MOCK_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

const databaseUrl = new URL(
  process.env.DATABASE_URL ??
    `postgresql://${userInfo().username}@127.0.0.1:5432`,
);
databaseUrl.pathname = `/porchlight_e2e_${SERVER_PORT}`;

/** A database of the tests' own, on the PostgreSQL server that `DATABASE_URL` names. */
export const DATABASE_URL = databaseUrl.href;
