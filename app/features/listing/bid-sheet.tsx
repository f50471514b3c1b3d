import type { ListingDetail } from '@vanity/core/api/listings';
import { validateBidForm } from '@vanity/core/forms/bid-form';
import { groupDigits } from '@vanity/core/locales/format';
import { isLargeBid, suggestBidAmounts, type BidRequest } from '@vanity/core/rules/bidding';
import { getLargerAmount, parsePrice, type Money } from '@vanity/core/rules/money';
import { isRefusal } from '@vanity/core/rules/refusal';
import { useState } from 'react';
import { callApi, isTransientRefusal } from '../../api/client.ts';
import { offerPushNotifications } from '../../api/push.ts';
import { queryClient } from '../../api/query-client.ts';
import { useAction } from '../../api/use-action.ts';
import { useTranslator } from '../../state/preferences.ts';
import { showToast } from '../../state/toast.ts';
import { ActionFeedback } from '../../ui/action-feedback.tsx';
import { Button, WriteButton } from '../../ui/button.tsx';
import { ChoiceChips } from '../../ui/chip.tsx';
import { Notice } from '../../ui/notice.tsx';
import { PriceBreakdown } from '../../ui/price-breakdown.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { AmountField } from '../../ui/text-field.tsx';
import { Text } from '../../ui/text.tsx';
import { Countdown } from '../../ui/time.tsx';
import { getFieldRefusal } from '../../ui/use-form.ts';

const BID_KINDS = ['plain', 'maximum'] as const;

type BidInput = Omit<BidRequest, 'bidderId'>;

export function BidSheet({
  listing,
  minNextBid,
  onClose,
}: {
  listing: ListingDetail;
  minNextBid: Money;
  onClose: () => void;
}) {
  const { translate, formatAmount } = useTranslator();
  const { id } = listing;
  const [kind, setKind] = useState<BidRequest['kind']>('plain');
  const [text, setText] = useState('');
  const [step, setStep] = useState<'editing' | 'invalid' | 'confirmingLarge' | 'beaten'>('editing');

  const action = useAction(
    (attempt, bid: BidInput) =>
      callApi(
        bid.kind === 'plain' ? 'POST /v1/listings/:id/bids' : 'PUT /v1/listings/:id/max-bid',
        { ...attempt, id, body: { amount: bid.amount } },
      ),
    (updated) => {
      queryClient.setQueryData(['GET /v1/listings/:id', { id }], updated);
      offerPushNotifications();
      if (updated.viewer.isLeading) {
        showToast(translate('auction.nowLeading', { amount: updated.highBid }));
        onClose();
      } else {
        setText('');
        setStep('beaten');
      }
    },
  );

  // A refusal can carry a newer minimum than the listing has received yet.
  const refusedMinimum =
    action.refusal?.code === 'bid_too_low' ? String(action.refusal['minimum']) : minNextBid;
  const minimum = getLargerAmount(minNextBid, refusedMinimum);
  const { values, refusals } = validateBidForm(
    { amount: text },
    { kind, minimum, ownMaximum: listing.viewer.maxBid },
  );
  const typedAmount = parsePrice(text);

  function editAmount(newText: string) {
    setText(newText);
    setStep('editing');
    action.reset();
  }

  function submitBid() {
    // The lost request may have succeeded and raised the minimum, so it is repeated unchecked.
    if (isTransientRefusal(action.refusal)) return action.retry();
    if (!values) return setStep('invalid');
    if (isLargeBid(values.amount, minimum) && step !== 'confirmingLarge')
      return setStep('confirmingLarge');
    setStep('editing');
    action.run({ kind, amount: values.amount });
  }

  const sheetProps = {
    title: translate('auction.placeBid'),
    headerDetail: listing.endsAt && <Countdown endsAt={listing.endsAt} variant="strong" />,
    onClose,
  };
  if (step === 'confirmingLarge' && values) {
    return (
      // The confirming button is not where the first one was, so a double tap cannot press both.
      <Sheet
        {...sheetProps}
        footer={
          <Button
            grow={1}
            label={translate('auction.changeAmount')}
            onPress={() => setStep('editing')}
          />
        }
      >
        <Notice
          tone="urgent"
          icon="alert"
          text={translate('auction.largeBid', { amount: values.amount, minimum })}
        />
        <PriceBreakdown amount={values.amount} amountLabel={translate(`auction.amount_${kind}`)} />
        <WriteButton
          kind="primary"
          label={translate('auction.confirmLargeBid', { amount: values.amount })}
          onPress={submitBid}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      {...sheetProps}
      footer={
        <WriteButton
          grow={1}
          kind="primary"
          label={translate('common.confirm')}
          action={action}
          onPress={submitBid}
        />
      }
    >
      {step === 'beaten' && (
        <Notice
          tone="urgent"
          icon="bid"
          text={translate('auction.beaten', { amount: listing.highBid ?? minimum })}
        />
      )}
      {listing.viewer.isLeading && !action.isPending && (
        <Notice tone="good" text={translate('auction.nowLeading', { amount: listing.highBid })} />
      )}
      <ChoiceChips
        label={translate('auction.bidKind')}
        options={BID_KINDS}
        selected={kind}
        getLabel={(option) => translate(`auction.kind_${option}`)}
        onSelect={(option) => {
          setKind(option);
          action.reset();
        }}
      />
      {kind === 'maximum' && <Text variant="caption">{translate('auction.maximumHint')}</Text>}
      <AmountField
        label={translate(`auction.amount_${kind}`)}
        hint={translate('auction.nextBid', { amount: minimum })}
        value={text}
        onChangeText={editAmount}
        onBlur={undefined}
        onSubmitEditing={submitBid}
        refusal={step === 'invalid' ? refusals?.['amount'] : getFieldRefusal(action, 'amount')}
      />
      <ChoiceChips
        label={translate('auction.suggestions')}
        options={suggestBidAmounts(minimum)}
        selected={values?.amount}
        getLabel={formatAmount}
        onSelect={(amount) => editAmount(groupDigits(amount))}
      />
      <PriceBreakdown
        amount={isRefusal(typedAmount) ? null : typedAmount}
        amountLabel={translate(`auction.amount_${kind}`)}
      />
      <Text variant="caption">{translate('auction.commitment')}</Text>
      <ActionFeedback action={action} fields={['amount']} />
    </Sheet>
  );
}
