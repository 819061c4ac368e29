import { sessionSchema } from '@jorakhata/domain/account/session';
import { billSchema } from '@jorakhata/domain/documents/bill';
import { partyDocumentSchema } from '@jorakhata/domain/documents/document';
import { entrySchema, reversalSchema } from '@jorakhata/domain/documents/entry';
import { goodsReturnSchema } from '@jorakhata/domain/documents/goods-return';
import * as fields from '@jorakhata/domain/fields/stored';
import { CHECKPOINT_HEADER } from '@jorakhata/domain/sync/checkpoint';
import { pullReplySchema } from '@jorakhata/domain/sync/protocol';
import { recordSchemas } from '@jorakhata/domain/sync/records';
import { refusalSchema } from '@jorakhata/domain/sync/refusal';
import { API_FORMAT, FORMAT_HEADER, GZIPPED_JSON } from '@jorakhata/domain/sync/wire';
import { termsSchema } from '@jorakhata/domain/trade/terms';
import type { INestApplication } from '@nestjs/common';
import {
  DocumentBuilder,
  type OpenAPIObject,
  type StandardSchemaConverter,
  SwaggerModule,
} from '@nestjs/swagger';
import { z } from 'zod';

/** The schemas that become named components, which each use then refers to. */
const NAMED = {
  ...fields,
  ...recordSchemas,
  bill: billSchema,
  dealing: partyDocumentSchema,
  entry: entrySchema,
  goodsReturn: goodsReturnSchema,
  pullReply: pullReplySchema,
  refusal: refusalSchema,
  reversal: reversalSchema,
  session: sessionSchema,
  terms: termsSchema,
};

for (const [name, schema] of Object.entries(NAMED)) {
  const id = name.charAt(0).toUpperCase() + name.slice(1);
  if (schema instanceof z.ZodType) z.globalRegistry.add(schema, { id });
}

/** A record has one shape in both directions, so all are described as input. */
const toOpenApi: StandardSchemaConverter = (schema) => {
  if (!(schema instanceof z.ZodType)) return undefined;
  const { properties, definitions } = z.toJSONSchema(z.object({ schema }), {
    target: 'openapi-3.0',
    io: 'input',
  });
  return { schema: properties?.schema, components: definitions ?? {} };
};

/** The API as its controllers and their schemas declare it. */
export function describeApi(app: INestApplication): OpenAPIObject {
  const about = new DocumentBuilder()
    .setTitle('Jorakhata')
    .setVersion('2.0.0')
    .setDescription(
      [
        'Money is in paisa, quantities in thousandths and times in milliseconds since 1970.',
        `Every call but /health and /s/{token} needs the header "${FORMAT_HEADER}: ${API_FORMAT}", or gets 426.`,
        `A body may be sent compressed, as ${GZIPPED_JSON}.`,
        `A phone sends the mark of its last pull in the header ${CHECKPOINT_HEADER}.`,
        'A signed-in call that gets a 5xx or no answer is safe to repeat.',
      ].join(' '),
    )
    .addBearerAuth({ type: 'http', bearerFormat: 'The token from /auth/verify' })
    .addSecurityRequirements('bearer')
    .build();
  return SwaggerModule.createDocument(app, about, { standardSchemaConverter: toOpenApi });
}
