import { Refusal, REFUSAL_STATUS, type RefusalCode } from '@jorakhata/domain/sync/refusal';
import { type ArgumentsHost, Catch, type ExceptionFilter, HttpException } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import type { Logger } from 'pino';
import { loggable } from '../loggable';

const FRAMEWORK_CODES: Partial<Record<number, RefusalCode>> = { 404: 'notFound', 413: 'tooLarge' };

/** Gives every failure one shape, `{ code, message }`. */
@Catch()
export class RefusalFilter implements ExceptionFilter {
  constructor(private readonly log: Logger) {}

  catch(error: unknown, host: ArgumentsHost): void {
    const reply = host.switchToHttp().getResponse<FastifyReply>().type('application/json');

    if (error instanceof Refusal) {
      const { code, message, details } = error;
      if (details.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);
      reply.status(REFUSAL_STATUS[code]).send({ code, message, ...details });
      return;
    }

    const status = statusOf(error);
    if (status < 500 && error instanceof Error) {
      reply
        .status(status)
        .send({ code: FRAMEWORK_CODES[status] ?? 'malformed', message: error.message });
      return;
    }

    if (!isHangUp(error)) this.log.error(loggable(error), 'request failed');
    reply.status(status).send({ message: 'The server could not do this. Try again.' });
  }
}

function isHangUp(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_STREAM_PREMATURE_CLOSE';
}

function statusOf(error: unknown): number {
  if (error instanceof HttpException) return error.getStatus();
  const hasStatus = error instanceof Error && 'statusCode' in error;
  return hasStatus && typeof error.statusCode === 'number' ? error.statusCode : 500;
}
