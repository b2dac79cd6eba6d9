import { createPrivateKey, type KeyObject } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';

const APPLE_VARIABLES = ['APPLE_ISSUER_ID', 'APPLE_KEY_ID', 'APPLE_PRIVATE_KEY_FILE'] as const;

const serviceAccountSchema = z.object({ client_email: z.string(), private_key: z.string() });

const proxyAddressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'must be a comma-separated list of IP addresses or CIDR ranges',
});

function parsePrivateKey(pem: string, expectedType: 'ec' | 'rsa'): KeyObject {
  const key = createPrivateKey(pem);
  if (key.asymmetricKeyType !== expectedType) {
    throw new Error(`key type must be ${expectedType}, received ${key.asymmetricKeyType}`);
  }
  return key;
}

function parseServiceAccount(json: string): { clientEmail: string; privateKey: KeyObject } {
  const serviceAccount = serviceAccountSchema.parse(JSON.parse(json));
  return {
    clientEmail: serviceAccount.client_email,
    privateKey: parsePrivateKey(serviceAccount.private_key, 'rsa'),
  };
}

function createKeyFileSchema<Key>(
  description: string,
  parseKey: (text: string) => Key,
): z.ZodType<Key, string> {
  return z.string().transform((path, context) => {
    try {
      return parseKey(readFileSync(path, 'utf8'));
    } catch {
      // The original error is dropped because it can quote the key.
      context.addIssue(`must be the path of a readable ${description}`);
      return z.NEVER;
    }
  });
}

const configSchema = z
  .object({
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
    MAIL_FROM: z.email('must be an email address'),
    HASH_SECRET: z.string('must be at least 32 random characters').min(32),
    HOST: z.string().default('0.0.0.0'),
    PORT: z.coerce
      .number('must be an integer from 0 to 65535')
      .int()
      .min(0)
      .max(65535)
      .default(3000),
    LOG_LEVEL: z
      .enum(
        ['debug', 'info', 'warn', 'error', 'silent'],
        'must be debug, info, warn, error or silent',
      )
      .default('info'),
    TRUSTED_PROXIES: z
      .string()
      .transform((list) => list.split(',').map((address) => address.trim()))
      .pipe(z.array(proxyAddressSchema))
      .optional(),
    APPLE_ISSUER_ID: z.string().optional(),
    APPLE_KEY_ID: z.string().optional(),
    APPLE_PRIVATE_KEY_FILE: createKeyFileSchema('In-App Purchase key (.p8)', (pem) =>
      parsePrivateKey(pem, 'ec'),
    ).optional(),
    APPLE_ENVIRONMENT: z
      .enum(['Production', 'Sandbox'], 'must be Production or Sandbox')
      .default('Production'),
    GOOGLE_SERVICE_ACCOUNT_FILE: createKeyFileSchema(
      'service account key (.json)',
      parseServiceAccount,
    ).optional(),
  })
  .superRefine((variables, context) => {
    const definedName = APPLE_VARIABLES.find((name) => variables[name]);
    for (const name of APPLE_VARIABLES) {
      if (definedName && !variables[name]) {
        context.addIssue({
          code: 'custom',
          path: [name],
          message: `must be set with ${definedName}`,
        });
      }
    }
  })
  .transform((variables) => ({
    databaseUrl: variables.DATABASE_URL,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    hashSecret: variables.HASH_SECRET,
    host: variables.HOST,
    port: variables.PORT,
    logLevel: variables.LOG_LEVEL,
    trustedProxies: variables.TRUSTED_PROXIES,
    apple:
      variables.APPLE_ISSUER_ID && variables.APPLE_KEY_ID && variables.APPLE_PRIVATE_KEY_FILE
        ? {
            issuerId: variables.APPLE_ISSUER_ID,
            keyId: variables.APPLE_KEY_ID,
            privateKey: variables.APPLE_PRIVATE_KEY_FILE,
            environment: variables.APPLE_ENVIRONMENT,
          }
        : undefined,
    google: variables.GOOGLE_SERVICE_ACCOUNT_FILE,
  }));

export type Config = z.output<typeof configSchema>;

/** Throws an error that names every invalid variable. An empty variable counts as unset. */
export function parseConfig(variables: Record<string, string | undefined>): Config {
  const definedEntries = Object.entries(variables).filter(([, value]) => value);
  const result = configSchema.safeParse(Object.fromEntries(definedEntries));
  if (!result.success) {
    const problems = result.error.issues.map(
      ({ path, message }) => `${String(path[0])} ${message}`,
    );
    throw new Error(`Invalid configuration: ${problems.join('; ')}`);
  }
  return result.data;
}
