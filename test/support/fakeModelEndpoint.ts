import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

export type ModelReply = (response: ServerResponse) => void | Promise<void>;

interface RecordedRequest {
  url: string | undefined;
  headers: IncomingHttpHeaders;
  body: Record<string, any>;
  /** Resolves when the response ends or the client disconnects. */
  closed: Promise<unknown>;
}

export const replyWithStatus =
  (statusCode: number, body: unknown, headers = {}): ModelReply =>
  (response) => {
    response
      .writeHead(statusCode, { 'content-type': 'application/json', ...headers })
      .end(JSON.stringify(body));
  };

export const replyWithMessage = (message: object, finishReason = 'stop'): ModelReply =>
  replyWithStatus(200, {
    id: 'chatcmpl-1',
    object: 'chat.completion',
    choices: [
      { index: 0, finish_reason: finishReason, message: { role: 'assistant', content: null, ...message } },
    ],
  });

export const replyWithJson = (output: object): ModelReply =>
  replyWithMessage({ content: JSON.stringify(output) });

/** Starts an OpenAI-compatible endpoint that answers with `replies` in order and then repeats the last one. */
export async function startFakeModelEndpoint(replies: ModelReply[]) {
  const requests: RecordedRequest[] = [];
  const server = createServer(async (request, response) => {
    const closed = once(response, 'close');
    const body = (await json(request)) as RecordedRequest['body'];
    const requestCount = requests.push({ url: request.url, headers: request.headers, body, closed });
    server.emit('requestRecorded');
    await replies[Math.min(requestCount, replies.length) - 1]?.(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    requests,
    async waitForRequests(requestCount: number) {
      while (requests.length < requestCount) await once(server, 'requestRecorded');
    },
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
