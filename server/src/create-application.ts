import fastifyHelmet from '@fastify/helmet';
import {ConsoleLogger, type NestApplicationOptions} from '@nestjs/common';
import {NestFactory} from '@nestjs/core';
import type {NestFastifyApplication} from '@nestjs/platform-fastify';
import type {ReceiptVerifier} from './access-tokens/receipt-verifier.js';
import {AppModule} from './app.module.js';
import type {Configuration} from './configuration/configuration.js';
import {createHttpAdapter} from './http/http-adapter.js';

export interface ApplicationOptions {
  configuration: Configuration;
  /** Without one, purchases are refused. */
  receiptVerifier?: ReceiptVerifier;
  logger?: NestApplicationOptions['logger'];
}

export async function createApplication({
  configuration,
  receiptVerifier,
  logger = new ConsoleLogger({json: true}),
}: ApplicationOptions): Promise<NestFastifyApplication> {
  const application = await NestFactory.create<NestFastifyApplication>(
    AppModule.forRoot(configuration, receiptVerifier ?? null),
    createHttpAdapter(configuration),
    {logger, abortOnError: false},
  );
  await application.register(fastifyHelmet);
  return application;
}
