import type { Profile } from '@faodoi/core/contract/accounts';
import { useStore } from 'zustand';
import { useServices } from '../services';

/** The signed-in user, or null for a viewer. */
export function useProfile(): Profile | null {
  return useStore(useServices().session, ({ profile }) => profile);
}
