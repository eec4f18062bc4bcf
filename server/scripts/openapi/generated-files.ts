import {NestFactory} from '@nestjs/core';
import {FastifyAdapter} from '@nestjs/platform-fastify';
import {DocumentBuilder, SwaggerModule} from '@nestjs/swagger';
import openapiTypescript, {
  astToString,
  COMMENT_HEADER,
} from 'openapi-typescript';
import {AppModule} from '../../src/app.module.js';
import {parseConfiguration} from '../../src/configuration/parse-configuration.js';

export interface GeneratedFile {
  url: URL;
  content: string;
}

async function renderOpenApiDocument(): Promise<string> {
  // Preview mode instantiates no provider, so these values are never used.
  const configuration = parseConfiguration({
    DATABASE_URL: 'postgres://unused.invalid',
    TOKEN_SECRET: 'x'.repeat(32),
  });
  const application = await NestFactory.create(
    AppModule.forRoot(configuration, null),
    new FastifyAdapter(),
    {
      preview: true,
      logger: ['error'],
      abortOnError: false,
    },
  );
  const description = new DocumentBuilder()
    .setTitle('Porchlight API')
    .setVersion('1.0.0')
    .addBearerAuth()
    .build();
  const document = SwaggerModule.createDocument(application, description, {
    operationIdFactory: (_controllerName, methodName) => methodName,
  });
  await application.close();
  return `${JSON.stringify(document, null, 2)}\n`;
}

export async function renderGeneratedFiles(): Promise<GeneratedFile[]> {
  const document = await renderOpenApiDocument();
  const types = astToString(await openapiTypescript(document));
  return [
    {url: new URL('../../openapi.json', import.meta.url), content: document},
    {
      url: new URL('../../../core/api.generated.ts', import.meta.url),
      content: COMMENT_HEADER + types,
    },
  ];
}
