import type { INestApplication } from '@nestjs/common';
import { DocumentBuilder, type OpenAPIObject, SwaggerModule } from '@nestjs/swagger';

/** The API as its controllers and their schemas declare it. */
export function describeApi(app: INestApplication): OpenAPIObject {
  const about = new DocumentBuilder()
    .setTitle('Jorakhata')
    .setVersion('1.0.0')
    .setDescription(
      'Money is in paisa, quantities in thousandths and times in milliseconds since 1970.',
    )
    .addBearerAuth({ type: 'http', bearerFormat: 'The token from /auth/verify' })
    .addSecurityRequirements('bearer')
    .build();
  return SwaggerModule.createDocument(app, about);
}
