import { healthSchema } from '@jorakhata/domain/sync/wire';
import { Controller, ServiceUnavailableException } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import type { z } from 'zod';
import { Database } from '../database/database';
import { Public } from './access';
import { NeedsNoFormat } from './format-check';
import { Read } from './routing';

@Public()
@Controller('health')
export class HealthController {
  constructor(private readonly database: Database) {}

  @Read('', 'Answer 200 while the database does, and 503 otherwise', healthSchema)
  @NeedsNoFormat()
  async check(): Promise<z.infer<typeof healthSchema>> {
    await this.database.queries.execute(sql`select 1`).catch((cause: unknown) => {
      throw new ServiceUnavailableException('The database does not answer', { cause });
    });
    return { status: 'ok' };
  }
}
