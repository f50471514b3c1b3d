import path from 'node:path';
import { connectDatabase } from '@vanity/server/db/connection';
import { migrateDatabase } from '@vanity/server/db/migrate';
import { ArrayExpressionNode, generate, IdentifierNode, PostgresDialect } from 'kysely-codegen';
import { createTemporaryDatabase } from './database.ts';

const { databaseUrl, drop } = await createTemporaryDatabase();
const { db } = await connectDatabase(databaseUrl, 1);
try {
  await migrateDatabase(db);
  await generate({
    db: db.withoutPlugins(),
    dialect: new PostgresDialect(),
    camelCase: true,
    outFile: path.join(import.meta.dirname, '../server/db/row-types.ts'),
    // These match the type parsers in server/db/connection.ts.
    typeMapping: {
      timestamptz: 'string',
      date: 'string',
      numeric: 'string',
      int8: 'number',
      json: 'string | object',
    },
    customImports: {
      ModerationAction: '@vanity/core/rules/moderation',
      NotificationDetails: './column-types.ts',
      NotificationKind: '@vanity/core/rules/notifications',
      Pattern: '@vanity/core/rules/patterns',
      PushGroup: '@vanity/core/rules/notifications',
      SearchQuery: '@vanity/core/rules/search',
      VanityNumber: '@vanity/core/rules/numbers',
    },
    // Overrides given as strings need a compiler API that TypeScript 7 does not have.
    overrides: {
      columns: {
        'listings.patterns': new ArrayExpressionNode(new IdentifierNode('Pattern')),
        'moderation_log.action': new IdentifierNode('ModerationAction'),
        'moderation_log.number': new IdentifierNode('VanityNumber'),
        'notifications.details': new IdentifierNode('NotificationDetails'),
        'notifications.kind': new IdentifierNode('NotificationKind'),
        'ownership_proofs.number': new IdentifierNode('VanityNumber'),
        'reports.number': new IdentifierNode('VanityNumber'),
        'users.muted_push_groups': new ArrayExpressionNode(new IdentifierNode('PushGroup')),
        'wishlist_items.saved_query': new IdentifierNode('SearchQuery'),
      },
    },
  });
} finally {
  await db.destroy();
  await drop();
}
