import type { Profile, User } from '@vanity/core/api/accounts';
import type { Selectable } from 'kysely';
import type { Context } from '../context.ts';
import { indexById, isAnyOf } from '../db/expressions.ts';
import type { Users } from '../db/row-types.ts';

export type UserRow = Selectable<Users>;

/** Names each field, because an idempotent reply is stored before the reply filter runs. */
export function toUser(row: UserRow): User {
  return {
    id: row.id,
    email: row.email,
    emailVerified: row.emailVerified,
    phone: row.phone,
    locale: row.locale,
    role: row.role,
    status: row.status,
    contactMode: row.contactMode,
    hideLastSeen: row.hideLastSeen,
    mutedPushGroups: row.mutedPushGroups,
    isBuyingRestricted: row.isBuyingRestricted,
    ratingAvg: row.ratingAvg,
    ratingCount: row.ratingCount,
    createdAt: row.createdAt,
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
