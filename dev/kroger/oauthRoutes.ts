import { createHash, randomBytes } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { sendOAuthError } from './errorReplies';
import type { AccessGrant, FakeState, RegisteredClient } from './fakeState';
import { renderSignInPage, TEST_LOGIN } from './pages';

type FormRoute = { Body: Record<string, string | undefined> | undefined };

const ACCESS_TOKEN_LIFETIME_SECONDS = 1800;
const REGISTERED_SCOPES = ['product.compact', 'cart.basic:write'];

const authorizeQuerySchema = z.object({
  client_id: z.string(),
  redirect_uri: z.string(),
  scope: z.string(),
  response_type: z.literal('code'),
  state: z.string().optional(),
  code_challenge: z.string().optional(),
  code_challenge_method: z.literal('S256').optional(),
});

const createRandomToken = (length: number) => randomBytes(length).toString('base64url').slice(0, length);
const isRegisteredScope = (scope: string) =>
  scope.split(' ').every((name) => !name || REGISTERED_SCOPES.includes(name));

export function registerAuthorizeRoute(
  server: FastifyInstance,
  state: FakeState,
  client: RegisteredClient,
): void {
  server.route<FormRoute>({
    // The sign-in form posts to its own URL, so both methods carry the same query.
    method: ['GET', 'POST'],
    url: '/v1/connect/oauth2/authorize',
    handler({ query, body }, reply) {
      const { data: parameters } = authorizeQuerySchema.safeParse(query);
      if (parameters?.client_id !== client.clientId || parameters.redirect_uri !== client.redirectUri) {
        return sendOAuthError(
          reply,
          400,
          'invalid_request',
          'missing parameter, or unregistered client_id or redirect_uri',
        );
      }
      const redirectToClient = (fields: Record<string, string>) => {
        const search = new URLSearchParams({
          ...fields,
          ...(parameters.state && { state: parameters.state }),
        });
        return reply.redirect(`${client.redirectUri}?${search}`);
      };
      if (!isRegisteredScope(parameters.scope)) return redirectToClient({ error: 'invalid_scope' });
      if (body?.decision === 'deny') {
        return redirectToClient({
          error: 'access_denied',
          error_description: 'the customer denied the request',
        });
      }
      if (body?.email?.trim().toLowerCase() !== TEST_LOGIN.email || body.password !== TEST_LOGIN.password) {
        return reply.type('text/html').send(renderSignInPage(body?.email));
      }
      const code = createRandomToken(40);
      state.authorizationCodes.set(code, {
        scope: parameters.scope,
        codeChallenge: parameters.code_challenge,
      });
      return redirectToClient({ code });
    },
  });
}

export function registerTokenRoute(
  server: FastifyInstance,
  state: FakeState,
  client: RegisteredClient,
): void {
  function issueAccessToken(grant: AccessGrant) {
    const accessToken = createRandomToken(696);
    state.accessTokens.set(accessToken, {
      ...grant,
      expiresAtMs: Date.now() + ACCESS_TOKEN_LIFETIME_SECONDS * 1000,
    });
    return { access_token: accessToken, token_type: 'bearer', expires_in: ACCESS_TOKEN_LIFETIME_SECONDS };
  }

  function issueCustomerTokens(scope: string) {
    const refreshToken = createRandomToken(30);
    state.scopesByRefreshToken.set(refreshToken, scope);
    return { ...issueAccessToken({ owner: 'customer', scope }), refresh_token: refreshToken };
  }

  server.post<FormRoute>('/v1/connect/oauth2/token', async ({ headers, body = {} }, reply) => {
    const expectedAuthorization = `Basic ${btoa(`${client.clientId}:${client.clientSecret}`)}`;
    if (state.faults.badClientCredentials || headers.authorization !== expectedAuthorization) {
      return sendOAuthError(reply, 401, 'unauthorized', 'invalid credentials');
    }
    if (!headers['content-type']?.startsWith('application/x-www-form-urlencoded')) {
      return sendOAuthError(reply, 400, 'invalid_request', 'body must be form-encoded');
    }
    const {
      scope = '',
      code = '',
      code_verifier: codeVerifier = '',
      refresh_token: refreshToken = '',
    } = body;
    switch (body.grant_type) {
      case 'client_credentials':
        state.requestCounts.applicationToken += 1;
        return isRegisteredScope(scope)
          ? issueAccessToken({ owner: 'application', scope })
          : sendOAuthError(reply, 400, 'invalid_scope', 'unregistered scope');
      case 'authorization_code': {
        const grant = state.authorizationCodes.get(code);
        state.authorizationCodes.delete(code);
        const challenge = createHash('sha256').update(codeVerifier).digest('base64url');
        return grant &&
          body.redirect_uri === client.redirectUri &&
          (grant.codeChallenge ?? challenge) === challenge
          ? issueCustomerTokens(grant.scope)
          : sendOAuthError(reply, 400, 'invalid_request', 'invalid code');
      }
      case 'refresh_token': {
        state.requestCounts.tokenRefresh += 1;
        const grantedScope = state.scopesByRefreshToken.get(refreshToken);
        state.scopesByRefreshToken.delete(refreshToken);
        return grantedScope === undefined
          ? sendOAuthError(reply, 400, 'invalid_request', 'invalid refresh_token')
          : issueCustomerTokens(grantedScope);
      }
      default:
        return sendOAuthError(reply, 400, 'unsupported_grant_type', 'invalid grant_type');
    }
  });
}
