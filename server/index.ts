import { buildServer } from './buildServer';
import { parseEnvironment, serverConfigSchema } from './config';
import { createOpenAiLanguageModel } from './recipes/model/openAiLanguageModel';
import { runServerProcess } from './runServerProcess';

runServerProcess(async () => {
  const { port, host, languageModelConfig, ...settings } = parseEnvironment(serverConfigSchema, process.env);
  const server = await buildServer({
    ...settings,
    languageModel: createOpenAiLanguageModel(languageModelConfig),
    logStream: process.stdout,
  });
  await server.listen({ port, host });
  return server;
});
