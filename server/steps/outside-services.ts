import { getSmallerAmount, type Money } from '@vanity/core/rules/money';
import { RefusalError } from '@vanity/core/rules/refusal';
import type { Context } from '../context.ts';
import type { PaymentGateway } from '../ports.ts';

export function requireGateway({ ports }: Context): PaymentGateway {
  if (!ports.paymentGateway) throw new RefusalError('cards_unavailable');
  return ports.paymentGateway;
}

export function getCardLimit({ ports, settings }: Context): Money | null {
  const gatewayLimit = ports.paymentGateway?.cardLimit;
  return gatewayLimit ? getSmallerAmount(gatewayLimit, settings.cardLimit ?? gatewayLimit) : null;
}

/** Reports an outside service's failure and tells the client that it can retry. */
export async function callOutsideService<Result>(
  context: Context,
  call: () => Promise<Result>,
): Promise<Result> {
  try {
    return await call();
  } catch (error) {
    context.reportError(error);
    throw new RefusalError('service_unavailable');
  }
}
