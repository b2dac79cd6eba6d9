const LOCAL_DATABASE_URL = 'postgres://terrapin:terrapin@127.0.0.1:5432/terrapin';

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL || LOCAL_DATABASE_URL;
}
