import formbody from '@fastify/formbody';
import { textInput } from '@vanity/core/api/definition';
import { RefusalError, requireFound } from '@vanity/core/rules/refusal';
import { DAY_MS, SECOND_MS } from '@vanity/core/rules/time';
import type { Server } from '@vanity/server/create-server';
import { z } from 'zod';
import { renderCardPage } from './stand-ins/card-page.ts';
import type { DevClock } from './stand-ins/clock.ts';
import type { DevCodeSender } from './stand-ins/code-sender.ts';
import type { DevGateway } from './stand-ins/gateway.ts';

export interface StandIns {
  clock: DevClock;
  codeSender: DevCodeSender;
  gateway: DevGateway;
}

const MAX_ADVANCE_SECONDS = (3650 * DAY_MS) / SECOND_MS;

const codeQuery = z.object({ to: textInput });
const clockBody = z.object({ advanceSeconds: z.number().min(0).max(MAX_ADVANCE_SECONDS) });
const cardParams = z.object({ id: textInput });
const cardBody = z.object({ outcome: z.enum(['succeeded', 'declined']) });

export async function registerDevRoutes(
  { http, runDueJobs }: Server,
  { clock, codeSender, gateway }: StandIns,
): Promise<void> {
  await http.register(async (scope) => {
    await scope.register(formbody);

    scope.get<{ Querystring: z.output<typeof codeQuery> }>(
      '/dev/codes',
      { schema: { hide: true, querystring: codeQuery } },
      async ({ query }) => ({
        code: requireFound(await codeSender.findLastCode(query.to)),
      }),
    );

    scope.post<{ Body: z.output<typeof clockBody> }>(
      '/dev/clock',
      { schema: { hide: true, body: clockBody } },
      async ({ body }) => {
        await clock.advance(body.advanceSeconds * SECOND_MS);
        await runDueJobs();
        return { now: clock.getNow() };
      },
    );

    scope.get<{ Params: z.output<typeof cardParams> }>(
      '/dev/card/:id',
      { schema: { hide: true, params: cardParams } },
      async ({ params }, reply) => {
        const session = requireFound(await gateway.findSession(params.id));
        return reply.type('text/html; charset=utf-8').send(renderCardPage(session));
      },
    );

    scope.post<{ Params: z.output<typeof cardParams>; Body: z.output<typeof cardBody> }>(
      '/dev/card/:id',
      { schema: { hide: true, params: cardParams, body: cardBody } },
      async ({ params, body, headers }, reply) => {
        const session = requireFound(await gateway.findSession(params.id));
        const eventId = await gateway.submitCard(session.id, body.outcome);
        const delivery =
          eventId &&
          (await http.inject({
            method: 'POST',
            url: '/v1/payments/webhook',
            headers: { 'content-type': 'text/plain' },
            body: eventId,
          }));
        if (headers.accept?.includes('text/html'))
          return reply.redirect(session.request.returnUrl, 303);
        if (!delivery) throw new RefusalError('order_not_pending');
        if (delivery.statusCode !== 200) throw new RefusalError('service_unavailable');
        return { outcome: body.outcome };
      },
    );
  });
}
