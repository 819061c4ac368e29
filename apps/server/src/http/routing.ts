import { id } from '@jorakhata/domain/fields/stored';
import { applyDecorators, HttpCode, HttpStatus, Param, Post } from '@nestjs/common';

/** A POST that answers 200. Phones repeat what may not have arrived, so each is safe to repeat. */
export function Command(path?: string): MethodDecorator {
  return applyDecorators(Post(path), HttpCode(HttpStatus.OK));
}

/** The route's `:id`. */
export function IdParam(): ParameterDecorator {
  return Param('id', { schema: id });
}
