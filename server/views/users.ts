import type { Profile, User } from '@vanity/core/api/accounts';
import type { Selectable } from 'kysely';
import type { Context } from '../context.ts';
import { indexById, isAnyOf } from '../db/expressions.ts';
import type { Users } from '../db/row-types.ts';

export type UserRow = Selectable<Users>;

export function toUser(row: UserRow): User {
  return {
    ...row,
    displayName: row.displayName ?? '',
    showPhone: row.contactMode === 'chat_phone',
  };
}

export async function loadProfiles(
  { db }: Context,
  userIds: string[],
  isViewerSignedIn: boolean,
): Promise<Map<string, Profile>> {
  const rows = await db
    .selectFrom('users')
    .leftJoin('userActivity', 'userActivity.userId', 'users.id')
    .select([
      'id',
      'displayName',
      'contactMode',
      'phone',
      'ratingAvg',
      'ratingCount',
      'createdAt',
      'hideLastSeen',
      'lastSeenAt',
    ])
    .where(isAnyOf('id', userIds))
    .execute();
  return indexById(
    rows.map(({ hideLastSeen, ...row }) => {
      const showPhone = row.contactMode === 'chat_phone';
      return {
        ...row,
        showPhone,
        phone: showPhone && isViewerSignedIn ? row.phone : null,
        lastSeenAt: hideLastSeen ? null : row.lastSeenAt,
      };
    }),
  );
}
