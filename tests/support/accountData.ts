// Valid request bodies. They import no server code, so Jest can use them too.
import { randomUUID } from 'node:crypto';
import type { RegisterInput } from '@faodoi/core/contract/accountInputs';
import type { NewLocation, SignIn } from '@faodoi/core/contract/accounts';

export function registration(details: Partial<RegisterInput> = {}): RegisterInput {
  return {
    username: `crew-${randomUUID().slice(0, 13)}`,
    password: 'dry ridge at dawn',
    fullName: 'Hot crew 1',
    unit: 'Hot fire control station',
    phone: '0800000001',
    locationConsent: true,
    ...details,
  };
}

export function newLocation(details: Partial<NewLocation> = {}): NewLocation {
  return {
    id: randomUUID(),
    lat: 18.19393,
    lon: 98.5877,
    accuracyM: 12,
    reason: 'manual',
    capturedAt: new Date().toISOString(),
    ageMs: 0,
    ...details,
  };
}

/** The key and the record under which a device keeps a sign-in. */
export function savedSignIn(signIn: SignIn): [string, string] {
  return ['faodoi.signIn', JSON.stringify({ ...signIn, expired: null, toRevoke: [], toErase: [] })];
}
