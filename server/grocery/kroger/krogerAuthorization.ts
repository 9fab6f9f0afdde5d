import { addSeconds } from 'date-fns';
import type { StoreToken, TokenRequest } from '@/domain/api/groceryApi';
import { ApiError } from '../../apiError';
import { parseKrogerResponse, type SendKrogerRequest } from './krogerHttp';
import { applicationTokenSchema, customerTokenSchema } from './krogerSchemas';

export interface KrogerCredentials {
  clientId: string;
  clientSecret: string;
}

const EXPIRY_MARGIN_SECONDS = 60;
/** Kroger documents status 400 for a wrong client secret too, so only the body identifies a client fault. */
const CLIENT_FAULT_PATTERN = /unauthorized|credentials|invalid_client|invalid_scope|unsupported_grant_type/i;
const GRANT_REJECTION_PATTERN = /invalid_request|invalid_grant/;

export function createKrogerAuthorization(
  { clientId, clientSecret }: KrogerCredentials,
  sendRequest: SendKrogerRequest,
  timeoutMs: number,
) {
  let applicationToken: { value: string; expiresAt: Date } | null = null;
  let pendingApplicationToken: Promise<string> | null = null;

  const requestToken = (fields: Record<string, string>) =>
    sendRequest('/v1/connect/oauth2/token', {
      method: 'POST',
      headers: {
        authorization: `Basic ${Buffer.from(`${clientId}:${clientSecret}`).toString('base64')}`,
        'content-type': 'application/x-www-form-urlencoded',
      },
      body: new URLSearchParams(fields).toString(),
      timeoutMs,
    });

  async function requestApplicationToken(): Promise<string> {
    const response = await requestToken({ grant_type: 'client_credentials', scope: 'product.compact' });
    const token = parseKrogerResponse(applicationTokenSchema, response, 'token endpoint');
    const expiresAt = addSeconds(new Date(), token.expires_in - EXPIRY_MARGIN_SECONDS);
    applicationToken = { value: token.access_token, expiresAt };
    return token.access_token;
  }

  async function requestCustomerToken(
    fields: Record<string, string>,
    rejection: ApiError,
  ): Promise<StoreToken> {
    const response = await requestToken(fields);
    const { status, bodyText } = response;
    if (status === 400 && GRANT_REJECTION_PATTERN.test(bodyText) && !CLIENT_FAULT_PATTERN.test(bodyText)) {
      throw rejection;
    }
    const token = parseKrogerResponse(customerTokenSchema, response, 'token endpoint');
    return {
      accessToken: token.access_token,
      refreshToken: token.refresh_token,
      expiresAt: addSeconds(new Date(), token.expires_in).toISOString(),
    };
  }

  return {
    /** Returns a cached token other than `rejectedToken`. Concurrent callers share one token request. */
    async getApplicationToken(rejectedToken?: string): Promise<string> {
      if (
        applicationToken &&
        applicationToken.value !== rejectedToken &&
        applicationToken.expiresAt > new Date()
      ) {
        return applicationToken.value;
      }
      pendingApplicationToken ??= requestApplicationToken().finally(() => (pendingApplicationToken = null));
      return pendingApplicationToken;
    },

    exchangeCode: ({ code, codeVerifier }: TokenRequest, redirectUri: string) =>
      requestCustomerToken(
        { grant_type: 'authorization_code', code, code_verifier: codeVerifier, redirect_uri: redirectUri },
        new ApiError('store_sign_in_failed', 'Kroger rejected code or codeVerifier'),
      ),

    refreshCustomerToken: (refreshToken: string) =>
      requestCustomerToken(
        { grant_type: 'refresh_token', refresh_token: refreshToken },
        new ApiError('store_session_expired', 'Kroger rejected refreshToken'),
      ),
  };
}
