import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');
export const DATA_DIRECTORY = path.join(REPOSITORY_DIRECTORY, '.cache/e2e');

const basePort = Number(process.env.E2E_BASE_PORT ?? 8100);
export const API_URL = `http://127.0.0.1:${basePort}`;
export const PREVIEW_URL = `http://127.0.0.1:${basePort + 1}`;

const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql://localhost:5432');
databaseUrl.pathname = `inkloom_e2e_${basePort}`;

/** Gives the servers under test their own database, files and ports. */
export const SERVER_ENVIRONMENT = {
  DATABASE_URL: databaseUrl.href,
  DATA_DIRECTORY,
  API_PORT: String(basePort),
  PREVIEW_PORT: String(basePort + 1),
  SMTP_PORT: String(basePort + 2),
  OPENID_PORT: String(basePort + 3),
};
