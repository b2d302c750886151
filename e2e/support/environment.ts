const API_PORT = 8100;
const PREVIEW_PORT = 8182;

/** Set either variable to test against a server that is already running. */
export const externalApiUrl = process.env.E2E_API_URL;
export const externalPreviewUrl = process.env.E2E_PREVIEW_URL;

export const apiUrl = externalApiUrl ?? `http://localhost:${API_PORT}`;
export const previewUrl = externalPreviewUrl ?? `http://localhost:${PREVIEW_PORT}`;

function replacePath(url: string, path: string): string {
  const parsedUrl = new URL(url);
  parsedUrl.pathname = path;
  return parsedUrl.href;
}

const databaseUrl = process.env.DATABASE_URL || 'postgresql://localhost:5432/pawlantern_dev';

/** The test server's settings: the developer's PostgreSQL and Redis, with databases of its own. */
export const serverEnvironment = {
  API_PORT: String(API_PORT),
  DATABASE_URL: replacePath(databaseUrl, `${new URL(databaseUrl).pathname}_e2e`),
  REDIS_URL: replacePath(process.env.REDIS_URL || 'redis://localhost:6379', '/9'),
  MEDIA_DIRECTORY: 'var/e2e-media',
};
