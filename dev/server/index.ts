import { z } from 'zod';
import {
  httpUrlSchema,
  httpVariablesSchema,
  languageModelConfigSchema,
  parseEnvironment,
  portSchema,
  returnUrlSchema,
  selectHttpConfig,
} from '@/server/config';
import { createOpenAiLanguageModel } from '@/server/recipes/model/openAiLanguageModel';
import { runServerProcess } from '@/server/runServerProcess';
import { DEV_RATE_LIMIT_PER_MINUTE, startDevBackend } from './startDevBackend';

const LOCALHOST_BINDINGS = ['127.0.0.1', '::1', '0.0.0.0', '::'];

const devVariablesSchema = httpVariablesSchema.extend({
  RATE_LIMIT_PER_MINUTE:
    httpVariablesSchema.shape.RATE_LIMIT_PER_MINUTE.unwrap().default(DEV_RATE_LIMIT_PER_MINUTE),
  FAKE_KROGER_PORT: portSchema.optional(),
  PUBLIC_HOST: z.hostname('must be a host name or IPv4 address').optional(),
  APP_URL: httpUrlSchema.default('http://localhost:8081'),
  APP_RETURN_URL: returnUrlSchema.optional(),
});

function createConfiguredLanguageModel() {
  if (!process.env.LLM_BASE_URL && !process.env.LLM_API_KEY && !process.env.LLM_MODEL) return undefined;
  return createOpenAiLanguageModel(
    parseEnvironment(languageModelConfigSchema, process.env).languageModelConfig,
  );
}

runServerProcess(async () => {
  const variables = parseEnvironment(devVariablesSchema, process.env);
  const backend = await startDevBackend({
    ...selectHttpConfig(variables),
    krogerPort: variables.FAKE_KROGER_PORT,
    publicHost:
      variables.PUBLIC_HOST ?? (LOCALHOST_BINDINGS.includes(variables.HOST) ? 'localhost' : variables.HOST),
    appUrl: variables.APP_URL,
    returnUrl: variables.APP_RETURN_URL,
    languageModel: createConfiguredLanguageModel(),
  });
  console.log(`Backend: ${backend.url}\nTest store cart: ${backend.krogerUrl}/cart`);
  return backend;
});
