import { sql } from 'kysely';
import { defineTransactionRoute } from '../../define.ts';
import { lockOrderForAction } from '../../steps/locks.ts';

export default defineTransactionRoute(
  'POST /v1/orders/:id/rating',
  async (tx, { id, user, body }) => {
    const { sellerId } = (await lockOrderForAction(tx, id, user.id, 'rate')).order;
    const rating = await tx.db
      .insertInto('ratings')
      .values({ ...body, orderId: id, raterId: user.id, sellerId, createdAt: tx.getNow() })
      .returningAll()
      .executeTakeFirstOrThrow();
    await sql`
    UPDATE users SET (rating_avg, rating_count) =
      (SELECT avg(stars), count(*) FROM ratings WHERE seller_id = users.id)
    WHERE id = ${sellerId}`.execute(tx.db);
    return rating;
  },
);
