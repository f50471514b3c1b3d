import type { BodyInput, Reply } from '@vanity/core/api/endpoints';
import { parsePercent } from '@vanity/core/rules/bulk-actions';
import { addDuration } from '@vanity/core/rules/time';
import type { ListingStatus } from '@vanity/core/rules/transitions';
import { useState } from 'react';
import { callApi, FILE_TRANSFER_TIMEOUT_MS } from '../../api/client.ts';
import type { Attempt } from '../../api/use-action.ts';
import { DEFAULT_AUCTION_DURATION_MS, type ListingDraft } from '../../state/drafts.ts';
import { useTranslator } from '../../state/preferences.ts';
import { AuctionEndField } from '../../ui/auction-end-field.tsx';
import { ChoiceChips } from '../../ui/chip.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { PromptButton } from '../../ui/prompt.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { Text } from '../../ui/text.tsx';

type BulkBody = BodyInput<'POST /v1/me/listings/bulk'>;
export type BulkResult = Reply<'POST /v1/me/listings/bulk'>;

const DIRECTIONS = ['lower', 'raise'] as const;
const MAX_SHOWN_REFUSALS = 100;

interface Props {
  status: ListingStatus;
  /** Null while nothing is selected. */
  target: Pick<BulkBody, 'listingIds' | 'filter'> | null;
  targetLabel: string;
  onResult: (result: BulkResult) => void;
}

export function BulkActions({ status, target, targetLabel, onResult }: Props) {
  const { translate } = useTranslator();
  const [direction, setDirection] = useState<(typeof DIRECTIONS)[number]>('lower');
  const [auctionEnd, setAuctionEnd] = useState<ListingDraft['auctionEnd']>(
    DEFAULT_AUCTION_DURATION_MS,
  );
  const sendBulkAction = (attempt: Attempt, body: BulkBody) =>
    callApi(
      'POST /v1/me/listings/bulk',
      { ...attempt, body: { ...target, ...body } },
      { timeout: FILE_TRANSFER_TIMEOUT_MS },
    ).then(onResult);
  const applySign = (percent: string) => (direction === 'lower' ? `-${percent}` : `+${percent}`);
  const commonProps = {
    grow: 1,
    message: targetLabel,
    confirmLabel: translate('common.confirm'),
    isDisabled: target === null,
  };
  const activation = status === 'draft' ? 'publish' : 'relist';
  return (
    <Row gap={10}>
      <PromptButton
        {...commonProps}
        title={translate('stock.reprice')}
        fields={[
          {
            name: 'percent',
            label: translate('stock.percent'),
            inputMode: 'decimal',
            isLeftToRight: true,
            parse: (text) => parsePercent(applySign(text)),
          },
        ]}
        send={(attempt, { percent }) =>
          sendBulkAction(attempt, { action: 'reprice', percent: applySign(percent) })
        }
      >
        <ChoiceChips
          label={translate('stock.reprice')}
          options={DIRECTIONS}
          selected={direction}
          getLabel={(option) => translate(`stock.${option}`)}
          onSelect={setDirection}
        />
      </PromptButton>
      {status === 'active' ? (
        <PromptButton
          {...commonProps}
          isDestructive
          title={translate('sell.end')}
          send={(attempt) => sendBulkAction(attempt, { action: 'end' })}
        />
      ) : (
        <PromptButton
          {...commonProps}
          kind="primary"
          title={translate(`sell.${activation}`)}
          send={(attempt) =>
            sendBulkAction(attempt, {
              action: activation,
              endsAt:
                typeof auctionEnd === 'string'
                  ? auctionEnd
                  : addDuration(attempt.startedAt, auctionEnd),
            })
          }
        >
          <Text variant="caption">{translate('stock.auctionsOnly')}</Text>
          <AuctionEndField value={auctionEnd} onChange={setAuctionEnd} />
        </PromptButton>
      )}
    </Row>
  );
}

export function BulkRefusalsSheet({
  result: { changedCount, refused },
  onClose,
}: {
  result: BulkResult;
  onClose: () => void;
}) {
  const { translate, describeNumber } = useTranslator();
  return (
    <Sheet
      title={translate('stock.bulkSummary', { changedCount, refusedCount: refused.length })}
      onClose={onClose}
    >
      {refused.slice(0, MAX_SHOWN_REFUSALS).map(({ listingId, number, error }) => (
        <Column key={listingId} gap={0}>
          {number && <Text variant="strong">{describeNumber(number)}</Text>}
          <Text variant="caption" color="urgent">
            {error.message}
          </Text>
        </Column>
      ))}
    </Sheet>
  );
}
