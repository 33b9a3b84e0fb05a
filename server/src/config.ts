import { z } from 'zod';

const requiredString = z.string('is required').min(1, 'is required');
const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http or https URL' });
const portSchema = z.coerce.number('must be a port number').int().min(0).max(65_535);

const settingsSchema = z.object({
  DATABASE_URL: requiredString.regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  DATABASE_POOL_SIZE: z.coerce.number('must be a number').int().min(2).default(10),
  HOST: z.string().default('0.0.0.0'),
  PORT: portSchema.default(3000),
  PUBLIC_URL: requiredString.pipe(httpUrlSchema).transform((url) => url.replace(/\/$/, '')),
  SESSION_SECRET: requiredString.min(32, 'must have at least 32 characters'),
  SMTP_URL: requiredString.regex(/^smtps?:\/\//, 'must start with smtp:// or smtps://'),
  MAIL_FROM: requiredString,
  MEDIA_DIR: z.string().optional(),
  S3_URL: httpUrlSchema.optional(),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: portSchema.optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  /** Comma-separated origins of browser clients that may call the API. Phones need none. */
  CORS_ORIGINS: z.string().optional(),
  /** Comma-separated addresses or CIDR ranges whose X-Forwarded-For header is trusted. */
  TRUSTED_PROXY: z.string().optional(),
  /** Named in the terms and the privacy notice. */
  OPERATOR_NAME: z.string().optional(),
  OPERATOR_EMAIL: z.email('must be an email address').optional(),
  FCM_SERVICE_ACCOUNT_FILE: z.string().optional(),
  FCM_URL: httpUrlSchema.default('https://fcm.googleapis.com'),
  IOS_APP_ID: z.string().optional(),
  ANDROID_PACKAGE: z.string().optional(),
  ANDROID_CERT_FINGERPRINTS: z.string().optional(),
});

export type Config = z.infer<typeof settingsSchema>;

export class ConfigError extends Error {}

function parseSettings<Schema extends z.ZodType>(schema: Schema, env: NodeJS.ProcessEnv) {
  const nonEmptySettings = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const result = schema.safeParse(nonEmptySettings);
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
  throw new ConfigError(`Invalid settings: ${problems.join('; ')}`);
}

export function parseConfig(env: NodeJS.ProcessEnv): Config {
  return parseSettings(settingsSchema, env);
}

/** For admin commands, which need no other setting. */
export function parseDatabaseUrl(env: NodeJS.ProcessEnv): string {
  return parseSettings(settingsSchema.pick({ DATABASE_URL: true }), env).DATABASE_URL;
}
