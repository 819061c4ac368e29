import { id } from '@jorakhata/domain/fields/stored';
import { refusalSchema } from '@jorakhata/domain/sync/refusal';
import { doneSchema } from '@jorakhata/domain/sync/wire';
import {
  applyDecorators,
  Get,
  HttpCode,
  HttpStatus,
  type NestInterceptor,
  Param,
  Post,
  UseInterceptors,
} from '@nestjs/common';
import { ApiOkResponse, ApiOperation, ApiResponse } from '@nestjs/swagger';
import { map } from 'rxjs';
import type { z } from 'zod';

/** The JSON that a route answers with, or else a web page. */
type Reply = z.ZodType | 'page';

const answerDone: NestInterceptor = {
  intercept: (_, next) => next.handle().pipe(map(() => ({ done: true }))),
};

/** A POST that answers 200. Phones repeat what may not have arrived, so each is safe to repeat. */
export function Command(path: string, summary: string, reply?: Reply): MethodDecorator {
  const answer = reply
    ? [Described(summary, reply)]
    : [Described(summary, doneSchema), UseInterceptors(answerDone)];
  return applyDecorators(Post(path), HttpCode(HttpStatus.OK), ...answer);
}

export function Read(path: string, summary: string, reply: Reply): MethodDecorator {
  return applyDecorators(Get(path), Described(summary, reply));
}

/** The route's `:id`. */
export function IdParam(): ParameterDecorator {
  return Param('id', { schema: id });
}

function Described(summary: string, reply?: Reply): MethodDecorator {
  const body = reply === 'page' ? { content: { 'text/html': {} } } : { standardSchema: reply };
  return applyDecorators(
    ApiOperation({ summary }),
    ApiOkResponse({ description: 'Done', ...body }),
    ApiResponse({ status: '4XX', description: 'Refused', standardSchema: refusalSchema }),
  );
}
