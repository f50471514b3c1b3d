import type { ImportResult } from '@vanity/core/api/stock';
import { IMPORT_OUTCOMES } from '@vanity/core/rules/imports';
import { useTranslator } from '../../state/preferences.ts';
import { Card, Column, Row } from '../../ui/layout.tsx';
import { Tag } from '../../ui/notice.tsx';
import { Text } from '../../ui/text.tsx';
import type { Tone } from '../../ui/theme.ts';

type ImportRow = ImportResult['rows'][number];

const OUTCOME_TONES: Record<ImportRow['outcome'], Tone> = {
  created: 'good',
  updated: 'accent',
  unchanged: 'quiet',
  refused: 'urgent',
};

export function OutcomeTotals({ rows }: { rows: ImportRow[] }) {
  const { translate, formatInteger } = useTranslator();
  return (
    <Card>
      <Row wraps spreads>
        {IMPORT_OUTCOMES.map((outcome) => (
          <Column key={outcome} gap={0} testID={`${outcome}-total`} style={{ flexGrow: 1 }}>
            <Text variant="title" align="center" color={OUTCOME_TONES[outcome]}>
              {formatInteger(rows.filter((row) => row.outcome === outcome).length)}
            </Text>
            <Text variant="caption" align="center">
              {translate(`stock.outcome_${outcome}`)}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

export function ImportRowCard({
  row: { line, outcome, number, price, error },
}: {
  row: ImportRow;
}) {
  const { translate, describeNumber, formatMoney } = useTranslator();
  return (
    <Card gap={2} style={{ paddingVertical: 10 }}>
      <Row spreads>
        <Text variant="caption">{translate('stock.line', { line })}</Text>
        <Tag tone={OUTCOME_TONES[outcome]} label={translate(`stock.outcome_${outcome}`)} />
      </Row>
      {number && (
        <Row spreads wraps>
          <Text variant="strong">{describeNumber(number)}</Text>
          {price !== null && <Text>{formatMoney(price)}</Text>}
        </Row>
      )}
      {error && (
        <Text variant="caption" color="urgent">
          {error.message}
        </Text>
      )}
    </Card>
  );
}
