import which from 'which';

export const API_PORT = Number(process.env.E2E_PORT ?? 4010);
export const PREVIEW_PORT = API_PORT + 1;
export const API_ORIGIN = `http://localhost:${API_PORT}`;
export const PREVIEW_ORIGIN = `http://localhost:${PREVIEW_PORT}`;

export const browserLaunchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  // Software WebGL, for machines without a GPU.
  args: ['--use-angle=swiftshader', '--enable-unsafe-swiftshader'],
};

/** A database of its own on the PostgreSQL server that the other tests use. */
export function getDatabaseUrl(): string {
  const url = new URL(
    process.env.TEST_DATABASE_URL ??
      process.env.DATABASE_URL ??
      'postgres://postgres:postgres@127.0.0.1:5432',
  );
  url.pathname = `/sunplot_e2e_${API_PORT}`;
  return url.href;
}
