import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import {
  authorizationResponseSchema,
  cartResponseSchema,
  locationsResponseSchema,
  matchResponseSchema,
  storeTokenSchema,
  type AuthorizationRequest,
  type CartRequest,
  type MatchRequest,
  type TokenRequest,
} from '@/domain/api/groceryApi';
import type { Ingredient } from '@/domain/recipe/schema';
import { postJson } from './httpClient';

export const requestLocations = async (httpClient: AxiosInstance, zip: string, signal: AbortSignal) =>
  (await postJson(httpClient, locationsResponseSchema, { url: '/store/locations', data: { zip }, signal }))
    .locations;

export const requestAuthorizationConfig = (httpClient: AxiosInstance, data: AuthorizationRequest) =>
  postJson(httpClient, authorizationResponseSchema, { url: '/store/authorization', data });

export const requestToken = (httpClient: AxiosInstance, data: TokenRequest) =>
  postJson(httpClient, storeTokenSchema, { url: '/store/token', data });

export const requestTokenRefresh = (httpClient: AxiosInstance, refreshToken: string) =>
  postJson(httpClient, storeTokenSchema, { url: '/store/token/refresh', data: { refreshToken } });

export const createMatchRequest = (
  storeLocationId: string,
  ingredients: readonly Ingredient[],
): MatchRequest => ({
  storeLocationId,
  ingredients: ingredients.map(({ id, name, amount, unit }) => ({ ingredientId: id, name, amount, unit })),
});

export const requestMatches = async (
  httpClient: AxiosInstance,
  data: MatchRequest,
  options: Pick<AxiosRequestConfig, 'signal' | 'timeout'>,
) => (await postJson(httpClient, matchResponseSchema, { url: '/store/match', data, ...options })).matches;

export const requestCartAddition = (httpClient: AxiosInstance, accessToken: string, data: CartRequest) =>
  postJson(httpClient, cartResponseSchema, {
    url: '/store/cart',
    data,
    headers: { Authorization: `Bearer ${accessToken}` },
  });
