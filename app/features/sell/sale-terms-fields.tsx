import type { FieldRefusals } from '@vanity/core/forms/fields';
import { SALE_MODES } from '@vanity/core/rules/listings';
import { parsePrice } from '@vanity/core/rules/money';
import { isRefusal, type Refusal } from '@vanity/core/rules/refusal';
import { usePriceGuide } from '../../api/price-guide.ts';
import type { ListingDraft } from '../../state/drafts.ts';
import { useTranslator } from '../../state/preferences.ts';
import { AuctionEndField } from '../../ui/auction-end-field.tsx';
import { ChoiceChips } from '../../ui/chip.tsx';
import { Column } from '../../ui/layout.tsx';
import { Notice } from '../../ui/notice.tsx';
import { FEE_PERCENT } from '../../ui/price-breakdown.tsx';
import { AmountField } from '../../ui/text-field.tsx';
import { Text } from '../../ui/text.tsx';
import { useDebouncedValue } from '../../ui/use-debounced-value.ts';

interface Props {
  draft: ListingDraft;
  onChange: (changes: Partial<ListingDraft>) => void;
  refusals: FieldRefusals;
  /** Why the terms cannot change, if they cannot. */
  lockRefusal: Refusal | null;
}

function PriceHints({ draft }: { draft: ListingDraft }) {
  const { translate } = useTranslator();
  const guide = usePriceGuide(useDebouncedValue(draft)).data;
  const price = parsePrice(draft.saleMode === 'fixed' ? draft.price : '');
  return (
    <Column gap={0}>
      {guide && (
        <Text variant="caption" color={guide.estimate ? 'accent' : 'quiet'}>
          {translate(
            guide.estimate ? 'priceGuide.sellHint' : 'priceGuide.tooLittleEvidence',
            guide,
          )}{' '}
          {guide.estimate && guide.usesMadeUpSales && translate('priceGuide.madeUpNotice')}
        </Text>
      )}
      <Text variant="caption">
        {!isRefusal(price) && `${translate('sell.youReceive', { amount: price })} `}
        {translate('sell.buyerPaysFee', { percent: FEE_PERCENT })}
      </Text>
    </Column>
  );
}

export function SaleTermsFields({ draft, onChange, refusals, lockRefusal }: Props) {
  const { translate, describeRefusal } = useTranslator();
  const isLocked = lockRefusal !== null;
  const getAmountProps = (field: 'price' | 'startBid' | 'reserve' | 'minIncrement') => ({
    label: translate(`sell.${field}`),
    value: draft[field],
    onChangeText: (text: string) => onChange({ [field]: text }),
    refusal: refusals[field],
    readOnly: isLocked,
  });
  return (
    <>
      {lockRefusal && <Notice tone="quiet" text={describeRefusal(lockRefusal)} />}
      <ChoiceChips
        label={translate('number.saleMode')}
        options={SALE_MODES}
        selected={draft.saleMode}
        getLabel={(mode) => translate(`number.${mode}`)}
        onSelect={(saleMode) => onChange({ saleMode })}
        isDisabled={isLocked}
      />
      <Column gap={4}>
        <AmountField {...getAmountProps(draft.saleMode === 'fixed' ? 'price' : 'startBid')} />
        <PriceHints draft={draft} />
      </Column>
      {draft.saleMode === 'auction' && (
        <>
          <AuctionEndField
            value={draft.auctionEnd}
            onChange={(auctionEnd) => onChange({ auctionEnd })}
            refusal={refusals['endsAt']}
            isDisabled={isLocked}
          />
          <AmountField {...getAmountProps('reserve')} hint={translate('sell.reserveHint')} />
          <AmountField
            {...getAmountProps('minIncrement')}
            hint={translate('sell.minIncrementHint')}
          />
        </>
      )}
    </>
  );
}
