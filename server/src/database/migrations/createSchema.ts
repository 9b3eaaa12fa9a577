import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateSchema1799366400000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE devices (
        id uuid PRIMARY KEY,
        token_hash text NOT NULL UNIQUE,
        seen_at timestamptz NOT NULL
      );
      CREATE TABLE credentials (
        token_ref uuid PRIMARY KEY,
        device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
        kind text NOT NULL,
        ciphertext bytea NOT NULL
      );
      CREATE INDEX credentials_device_id ON credentials (device_id);
      -- Unlogged: a write needs no disk flush, and a crash only resets the current windows.
      CREATE UNLOGGED TABLE rate_counters (
        key text PRIMARY KEY,
        reserved_count bigint NOT NULL,
        expires_at timestamptz NOT NULL
      );
      CREATE TABLE thumbnails (
        key text PRIMARY KEY,
        image bytea NOT NULL,
        used_at timestamptz NOT NULL
      );
      CREATE TABLE mail_deliveries (
        device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
        idempotency_key text NOT NULL,
        is_confirmed boolean NOT NULL,
        PRIMARY KEY (device_id, idempotency_key)
      );
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE mail_deliveries, thumbnails, rate_counters, credentials, devices');
  }
}
