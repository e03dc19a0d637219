export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/sunplot';

/** Defaults for development and tests. Production has none of them. */
export const devEnvironment = {
  DATABASE_URL: DEFAULT_DATABASE_URL,
  PUBLIC_URL: 'http://localhost:4000',
  LOG_LEVEL: 'warn',
  CORS_ORIGINS: '*',
  REQUESTS_PER_MINUTE: '1000000',
};
