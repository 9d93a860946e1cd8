// Who may call each account route, and what goes in and out. The in-memory backend serves the same ones.
import { accountInputs } from '@faodoi/core/contract/accountInputs';
import {
  locationReportSchema,
  locationsQuerySchema,
  locationsSchema,
  newLocationSchema,
  profileSchema,
  signInSchema,
} from '@faodoi/core/contract/accounts';
import { z } from 'zod';

const inputs = accountInputs.en;

export const accountEndpoints = {
  register: {
    config: { access: 'public' },
    schema: {
      summary: 'Make a member’s account and sign it in',
      body: inputs.register,
      response: { 201: signInSchema },
    },
  },
  logIn: {
    config: { access: 'public' },
    schema: {
      summary: 'Get a token for a username and password',
      body: inputs.login,
      response: { 200: signInSchema },
    },
  },
  logOut: {
    config: { access: 'signedIn' },
    schema: { summary: 'End this token and close its sockets', response: { 204: z.undefined() } },
  },
  readProfile: {
    config: { access: 'signedIn' },
    schema: { summary: 'The caller’s profile', response: { 200: profileSchema } },
  },
  changeProfile: {
    config: { access: 'signedIn' },
    schema: {
      summary: 'Change name, unit, phone or location consent',
      body: inputs.profileChange,
      response: { 200: profileSchema },
    },
  },
  requestDeletion: {
    config: { access: 'signedIn' },
    schema: {
      summary: 'Close the account now, and have its data purged when that is due',
      response: { 200: profileSchema },
    },
  },
  reportLocation: {
    config: { access: 'member' },
    schema: {
      summary: 'Store a position, once for each id',
      body: newLocationSchema,
      response: { 201: locationReportSchema },
    },
  },
  listLocations: {
    config: { access: 'control' },
    schema: {
      summary: 'A member’s positions, newest first',
      querystring: locationsQuerySchema,
      response: { 200: locationsSchema },
    },
  },
} as const;
