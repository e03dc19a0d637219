import { z } from 'zod';

const commaSeparatedList = z.string().transform((text): string[] => text.match(/[^,\s]+/g) ?? []);

const diskStorageSchema = z.object({
  STORAGE_DRIVER: z.literal('disk').optional(),
  STORAGE_DIRECTORY: z.string().min(1),
});

const s3StorageSchema = z.object({
  STORAGE_DRIVER: z.literal('s3'),
  S3_ENDPOINT: z.url({ protocol: /^https?$/ }),
  S3_REGION: z.string().min(1).default('us-east-1'),
  S3_BUCKET: z.string().min(1),
  S3_ACCESS_KEY_ID: z.string().min(1),
  S3_SECRET_ACCESS_KEY: z.string().min(1),
});

const generalSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  /** The address at which browsers reach this server, for links in mail and on screens. */
  PUBLIC_URL: z.url({ protocol: /^https?$/ }),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  /** Browser origins that may call the API, or `*`. The phone app needs none. */
  CORS_ORIGINS: commaSeparatedList.default([]),
  /** The number of reverse proxies whose X-Forwarded-For entries are trusted. */
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  /** The built TV page. Without it, /tv answers 404. */
  RECEIVER_DIRECTORY: z.string().min(1).optional(),
  REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(1200),
  /** Keys the hashes of e-mail codes and encrypts Apple's refresh tokens. */
  AUTH_SECRET: z.string().min(32),
  /** The addresses that can sign in to the back office. */
  ADMIN_EMAILS: z.string().toLowerCase().pipe(commaSeparatedList).default([]),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(1),
  EMAIL_CODES_PER_IP_PER_HOUR: z.coerce.number().int().positive().default(30),
  QUOTES_PER_USER_PER_DAY: z.coerce.number().int().positive().default(20),
  /** The OAuth client ids that an ID token may name as its audience. Empty turns Google sign-in off. */
  GOOGLE_CLIENT_IDS: commaSeparatedList.default([]),
  /** The app's bundle identifier. Unset turns Apple sign-in off. */
  APPLE_CLIENT_ID: z.string().optional(),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  /** The content of the .p8 key file. */
  APPLE_PRIVATE_KEY: z.string().optional(),
});

const configSchema = generalSchema.and(
  z.discriminatedUnion('STORAGE_DRIVER', [diskStorageSchema, s3StorageSchema]),
);

export type S3Config = z.infer<typeof s3StorageSchema>;
export type Config = z.infer<typeof configSchema>;

export function loadConfig(environment: Record<string, string | undefined>): Config {
  const result = configSchema.safeParse(environment);
  if (!result.success) throw new Error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  return result.data;
}
