import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';

@Entity('devices')
export class Device {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('text', { name: 'token_hash', unique: true })
  tokenHash!: string;

  /** The time of the device's last request, to within a day. */
  @Column('timestamptz', { name: 'seen_at' })
  seenAt!: Date;
}

export type CredentialKind = 'service' | 'smtp';

@Entity('credentials')
export class Credential {
  @PrimaryColumn('uuid', { name: 'token_ref' })
  tokenRef!: string;

  @Column('uuid', { name: 'device_id' })
  @Index('credentials_device_id')
  @ForeignKey(() => Device, { name: 'credentials_device_id_fkey', onDelete: 'CASCADE' })
  deviceId!: string;

  @Column('text')
  kind!: CredentialKind;

  @Column('bytea')
  ciphertext!: Buffer;
}

@Entity('rate_counters')
export class RateCounter {
  @PrimaryColumn('text')
  key!: string;

  @Column('bigint', { name: 'reserved_count' })
  reservedCount!: string;

  @Column('timestamptz', { name: 'expires_at' })
  expiresAt!: Date;
}

@Entity('thumbnails')
export class Thumbnail {
  /** The SHA-256 of the media id, from which the image's URL cannot be recovered. */
  @PrimaryColumn('text')
  key!: string;

  @Column('bytea')
  image!: Buffer;

  @Column('timestamptz', { name: 'used_at' })
  usedAt!: Date;
}

/** Claims an idempotency key. It holds nothing of the message. */
@Entity('mail_deliveries')
export class MailDelivery {
  @PrimaryColumn('uuid', { name: 'device_id' })
  @ForeignKey(() => Device, { name: 'mail_deliveries_device_id_fkey', onDelete: 'CASCADE' })
  deviceId!: string;

  @PrimaryColumn('text', { name: 'idempotency_key' })
  idempotencyKey!: string;

  /** False while the message is being sent, and after a send whose outcome is unknown. */
  @Column('boolean', { name: 'is_confirmed' })
  isConfirmed!: boolean;
}

export const ENTITIES = [Device, Credential, RateCounter, Thumbnail, MailDelivery];
