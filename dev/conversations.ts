// Gives the test crews something to read: one waiting for an answer, one with an order unseen, and one finished.
import { randomUUID } from 'node:crypto';
import { isAcknowledgement, QUICK_REPLIES } from '@faodoi/core/chat/quickReplies';
import type { Role } from '@faodoi/core/contract/accounts';
import { MINUTE } from '@faodoi/core/time/units';
import type { FastifyInstance } from 'fastify';
import { appendMessages, markRead } from '../server/chat/statements';
import { listThreads } from '../server/chat/threads';
import { preparePhoto } from '../server/photos/image';
import { createPhotoStore } from '../server/photos/store';
import { drawFirePhoto } from './firePhoto';

type Line = [minutesAgo: number, from: Role, text: string, extra?: 'unread' | 'photo'];

const SCRIPTS: Line[][] = [
  [
    [95, 'control', 'พบจุดความร้อน พิกัด 47Q 456400 E 2011690 N ขอให้เข้าตรวจสอบ'],
    [93, 'member', QUICK_REPLIES.acknowledged.th],
    [31, 'member', QUICK_REPLIES.reachedSite.th],
    [28, 'member', 'พบไฟลามขึ้นสันเขา แนวยาวประมาณ 300 เมตร', 'photo'],
    [26, 'control', 'ทำแนวกันไฟด้านทิศเหนือก่อน ระวังลมเปลี่ยนทิศ'],
    [4, 'member', QUICK_REPLIES.needReinforcements.th, 'unread'],
  ],
  [
    [1500, 'member', QUICK_REPLIES.noFireFound.th],
    [18, 'control', 'ชาวบ้านแจ้งว่าเห็นควันที่ 18.52140, 98.39020 ขอให้เข้าตรวจสอบ', 'unread'],
  ],
  [
    [260, 'member', QUICK_REPLIES.reachedSite.th],
    [170, 'member', QUICK_REPLIES.underControl.th],
    [100, 'member', 'ดับแล้ว พื้นที่เสียหายประมาณ 12 ไร่ ทุกคนปลอดภัย'],
    [97, 'control', QUICK_REPLIES.acknowledged.th],
  ],
];

type Server = Pick<FastifyInstance, 'db' | 'pool' | 'now' | 'settings'>;

async function play(app: Server, script: Line[], threadId: string, ids: Record<Role, string>): Promise<void> {
  for (const [index, [minutesAgo, role, text, extra]] of script.entries()) {
    const time = app.now() - minutesAgo * MINUTE;
    const photo = extra === 'photo' ? await preparePhoto(await drawFirePhoto()) : null;
    const photoId = photo && (await (await createPhotoStore(app)).save(ids[role], photo));
    const message = {
      threadId,
      clientId: randomUUID(),
      text,
      photoId,
      ageMs: 0,
      needsAnswer: !isAcknowledgement(text),
    };
    await appendMessages(app.pool, [{ ...message, peer: { user: { id: ids[role], role } } }], time);
    if (extra === 'unread') continue;
    const reader = role === 'member' ? 'control' : 'member';
    await markRead(
      app.pool,
      [{ threadId, upTo: index + 1, peer: { user: { id: ids[reader], role: reader } } }],
      time + MINUTE,
    );
  }
}

/** Leaves alone any thread that already has messages. */
export async function seedConversations(
  app: Server,
  { operator, crews }: { operator: { userId: string }; crews: { userId: string }[] },
): Promise<void> {
  for (const [index, { userId }] of crews.entries()) {
    const [thread] = await listThreads(app.db, [userId]);
    if (thread?.lastSeq === 0)
      await play(app, SCRIPTS[index] ?? [], thread.id, { member: userId, control: operator.userId });
  }
}
