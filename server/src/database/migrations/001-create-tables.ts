import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table accounts (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      created_at timestamptz not null
    );

    create table sessions (
      token_hash bytea primary key,
      account_id uuid not null references accounts on delete cascade,
      expires_at timestamptz not null
    );
    create index on sessions (account_id);
    create index on sessions (expires_at);

    create table sign_in_codes (
      id bigint primary key generated always as identity,
      email_hash bytea not null,
      code_hash bytea not null,
      created_at timestamptz not null,
      failure_times timestamptz[] not null default '{}',
      is_used boolean not null default false
    );
    create index on sign_in_codes (email_hash);

    create table purchases (
      store text not null check (store in ('apple', 'google')),
      purchase_id text not null,
      account_id uuid not null references accounts on delete cascade,
      product_id text,
      expires_at timestamptz,
      next_check_at timestamptz,
      primary key (store, purchase_id),
      check ((product_id is null) = (expires_at is null))
    );
    create index on purchases (account_id);
  `.execute(database);
}
