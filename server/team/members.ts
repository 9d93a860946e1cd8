// The team list, and the events that keep an operator's copy of it current.
import type { TeamMember } from '@faodoi/core/contract/team';
import type { FastifyInstance } from 'fastify';
import { lastLocations } from '../accounts/locations';
import { sendToCatchUp, type Hub } from '../chat/hub';
import { createLane } from '../db/lane';
import { listThreads } from '../chat/threads';
import type { Database } from '../db/connection';

/** These members, or all. One who is disabled or waiting for deletion is left out. */
export async function listTeam(db: Database, memberIds?: string[]): Promise<TeamMember[]> {
  const threads = await listThreads(db, memberIds);
  const ids = threads.map((thread) => thread.memberUserId);
  const [locations, users] = await Promise.all([
    lastLocations(db, ids),
    db
      .selectFrom('users')
      .select(['id as userId', 'full_name as fullName', 'unit', 'phone'])
      .where((row) => row('id', '=', row.fn.any(row.val(ids))))
      .execute(),
  ]);
  const profiles = new Map(users.map((user) => [user.userId, user]));
  return threads.flatMap((thread) => {
    const profile = profiles.get(thread.memberUserId);
    const lastLocation = locations.get(thread.memberUserId) ?? null;
    return profile ? { ...profile, lastLocation, threadId: thread.id, thread } : [];
  });
}

export function startTeamFeed(app: FastifyInstance, hub: Hub): void {
  const changes = createLane<string>({
    async run(userIds) {
      if (hub.operators.size === 0) return;
      const members = await listTeam(app.db, userIds);
      for (const userId of new Set(userIds)) {
        const member = members.find((listed) => listed.userId === userId) ?? null;
        hub.tellOperators({ type: 'team.member', userId, member });
      }
    },
    giveUp(_userIds, err) {
      app.log.error({ err }, 'could not read a change to the team');
      sendToCatchUp(hub.operators);
    },
  });
  app.bus.subscribe('team', changes.add);
}
