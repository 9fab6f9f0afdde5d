import { buildServer, type ServerDependencies } from '@/server/buildServer';
import { createOpenAiLanguageModel, type OpenAiSettings } from '@/server/recipes/model/openAiLanguageModel';
import { startFakeModelEndpoint, type ModelReply } from '@/test/support/fakeModelEndpoint';

type ServerOptions = Partial<ServerDependencies & Pick<OpenAiSettings, 'tokenLimitField'>>;

const openServers: { close(): PromiseLike<unknown> }[] = [];

export async function closeRecipeServers() {
  for (const server of openServers.splice(0)) await server.close();
}

/** Starts the backend with the real model client, pointed at a fake endpoint that sends `replies`. */
export async function startRecipeServer(
  replies: ModelReply[],
  { tokenLimitField = 'max_completion_tokens', ...dependencies }: ServerOptions = {},
) {
  const endpoint = await startFakeModelEndpoint(replies);
  const logLines: string[] = [];
  const server = await buildServer({
    languageModel: createOpenAiLanguageModel({
      baseUrl: endpoint.baseUrl,
      apiKey: 'test-key',
      model: 'test-model',
      tokenLimitField,
    }),
    dailyModelCallLimit: 100,
    grocery: null,
    rateLimitPerMinute: 1000,
    trustedProxies: [],
    corsOrigins: [],
    logStream: { write: (line) => logLines.push(line) },
    ...dependencies,
  });
  const serverUrl = await server.listen({ host: '127.0.0.1', port: 0 });
  openServers.push(server, endpoint);

  async function postRecipe(dishName: unknown, fields: object = {}) {
    const response = await fetch(`${serverUrl}/recipes`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ dishName, cookingStyle: 'easy', servings: 2, zip: '60601', ...fields }),
    });
    return { status: response.status, ...(await response.json()) };
  }

  return { server, endpoint, logLines, postRecipe };
}
