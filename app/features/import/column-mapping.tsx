import type { ImportResult } from '@vanity/core/api/stock';
import { IMPORT_FIELDS, type ImportField } from '@vanity/core/rules/imports';
import { useTranslator } from '../../state/preferences.ts';
import { Card, Section } from '../../ui/layout.tsx';
import { SelectField } from '../../ui/select-field.tsx';

const FIELD_OPTIONS = ['ignored', ...IMPORT_FIELDS] as const;

interface Props {
  columns: ImportResult['columns'];
  /** The field of each column, in column order. */
  mapping: (ImportField | null)[];
  onChange: (mapping: (ImportField | null)[]) => void;
}

export function ColumnMapping({ columns, mapping, onChange }: Props) {
  const { translate } = useTranslator();

  function assignField(columnIndex: number, field: ImportField | null) {
    const remainingFields = mapping.map((current) => (current === field ? null : current));
    onChange(remainingFields.map((current, index) => (index === columnIndex ? field : current)));
  }

  return (
    <Section title={translate('stock.columns')}>
      <Card>
        {columns.map(({ header, sample }, index) => (
          <SelectField
            key={index}
            label={translate('stock.columnLabel', {
              name: header || translate('stock.unnamedColumn', { position: index + 1 }),
              sample: sample || '—',
            })}
            options={FIELD_OPTIONS}
            selected={mapping[index] ?? 'ignored'}
            getLabel={(option) => translate(`stock.field_${option}`)}
            onSelect={(option) => assignField(index, option === 'ignored' ? null : option)}
          />
        ))}
      </Card>
    </Section>
  );
}
