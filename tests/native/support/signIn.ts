import { createApi } from '@faodoi/core/api/client';
import type { LoginInput } from '@faodoi/core/contract/accountInputs';
import { signInSchema } from '@faodoi/core/contract/accounts';
import { jest } from '@jest/globals';
import { savedSignIn } from '../../support/accountData';

export const { keychain } = jest.requireMock<{ keychain: Map<string, string> }>('expo-secure-store');

/** Leaves the phone as an earlier login would have. Call it before `openApp`. */
export async function signInPhone(apiUrl: string, { username, password }: LoginInput) {
  const request = { method: 'POST', url: '/auth/login', data: { username, password } };
  const signIn = await createApi(apiUrl).json(signInSchema, request);
  keychain.set(...savedSignIn(signIn));
  return signIn;
}
