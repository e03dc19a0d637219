export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/sunplot';

/** Defaults for development and tests. Production has none of them. */
export const devEnvironment = {
  DATABASE_URL: DEFAULT_DATABASE_URL,
  PUBLIC_URL: 'http://localhost:4000',
  LOG_LEVEL: 'warn',
  CORS_ORIGINS: '*',
  REQUESTS_PER_MINUTE: '1000000',
  AUTH_SECRET: 'development-only-secret-never-used-in-production',
  /** The dev entry replaces it with the mail sink's address, and tests replace the mailer. */
  SMTP_URL: 'smtp://sink.invalid',
  ADMIN_EMAILS: 'admin@sunplot.example',
  MAIL_FROM: 'Sunplot <hello@sunplot.example>',
  EMAIL_CODES_PER_IP_PER_HOUR: '10000',
  QUOTES_PER_USER_PER_DAY: '10000',
};
