import { Injectable, Logger, type OnApplicationBootstrap, type OnModuleDestroy } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { formatErrorForLog } from '../http/errorDetails.ts';

/** The app's privacy policy states this period. */
const DEVICE_RETENTION_DAYS = 180;
const SWEEP_INTERVAL_MS = 10 * 60 * 1000;

/** Deletes expired rate counters and idle devices, whose credentials and mail keys are deleted by cascade. */
@Injectable()
export class ExpirySweeper implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly logger = new Logger(ExpirySweeper.name);
  private timer: NodeJS.Timeout | undefined;

  constructor(private readonly dataSource: DataSource) {}

  onApplicationBootstrap(): Promise<void> {
    this.timer = setInterval(() => void this.deleteExpiredRows(), SWEEP_INTERVAL_MS);
    return this.deleteExpiredRows();
  }

  onModuleDestroy(): void {
    clearInterval(this.timer);
  }

  private async deleteExpiredRows(): Promise<void> {
    try {
      await this.dataSource.query('DELETE FROM rate_counters WHERE expires_at < now()');
      await this.dataSource.query('DELETE FROM devices WHERE seen_at < now() - make_interval(days => $1)', [
        DEVICE_RETENTION_DAYS,
      ]);
    } catch (error) {
      this.logger.error(`The sweep failed: ${formatErrorForLog(error)}`);
    }
  }
}
