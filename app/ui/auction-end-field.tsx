import { MAX_AUCTION_DURATION_MS, MIN_AUCTION_DURATION_MS } from '@vanity/core/rules/limits';
import type { Refusal } from '@vanity/core/rules/refusal';
import { addDuration, DAY_MS, HOUR_MS, MINUTE_MS } from '@vanity/core/rules/time';
import { useState } from 'react';
import { getDevice } from '../state/current-device.ts';
import type { ListingDraft } from '../state/drafts.ts';
import { useTranslator } from '../state/preferences.ts';
import { useServerNow } from '../state/server-time.ts';
import { Chip } from './chip.tsx';
import { Column, Row } from './layout.tsx';
import { FieldError } from './text-field.tsx';
import { Text } from './text.tsx';

const PRESET_DURATIONS_MS = [HOUR_MS, DAY_MS, 3 * DAY_MS, 7 * DAY_MS];

interface Props {
  value: ListingDraft['auctionEnd'];
  onChange: (value: ListingDraft['auctionEnd']) => void;
  refusal?: Refusal;
  isDisabled?: boolean;
}

export function AuctionEndField({ value, onChange, refusal, isDisabled }: Props) {
  const { translate, locale } = useTranslator();
  const { DateTimePicker } = getDevice();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const now = useServerNow(() => MINUTE_MS);
  const endsAt = typeof value === 'string' ? value : addDuration(now, value);
  const label = translate('sell.auctionEnd');
  return (
    <Column gap={6}>
      <Text variant="caption">{label}</Text>
      <Row wraps role="radiogroup" aria-label={label}>
        {PRESET_DURATIONS_MS.map((durationMs) => (
          <Chip
            key={durationMs}
            role="radio"
            label={
              durationMs < DAY_MS
                ? translate('sell.oneHour')
                : translate('sell.dayCount', { count: durationMs / DAY_MS })
            }
            isSelected={value === durationMs}
            isDisabled={isDisabled}
            onPress={() => onChange(durationMs)}
          />
        ))}
        <Chip
          role="radio"
          label={translate('sell.pickDate')}
          isSelected={typeof value === 'string'}
          isDisabled={isDisabled}
          onPress={() => {
            onChange(endsAt);
            setIsPickerOpen(true);
          }}
        />
      </Row>
      {isPickerOpen && typeof value === 'string' && (
        <DateTimePicker
          label={translate('sell.endDate')}
          locale={locale}
          value={value}
          minimum={addDuration(now, MIN_AUCTION_DURATION_MS)}
          maximum={addDuration(now, MAX_AUCTION_DURATION_MS)}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {refusal ? (
        <FieldError refusal={refusal} />
      ) : (
        <Text variant="caption">{translate('sell.endsAt', { time: endsAt })}</Text>
      )}
    </Column>
  );
}
