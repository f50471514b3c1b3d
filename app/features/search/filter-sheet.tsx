import { PLATE_DIGIT_COUNTS } from '@vanity/core/locales/numbers';
import { SALE_MODES } from '@vanity/core/rules/listings';
import { parseAmount } from '@vanity/core/rules/money';
import { parsePlateCode } from '@vanity/core/rules/numbers';
import { PATTERNS } from '@vanity/core/rules/patterns';
import { isRefusal } from '@vanity/core/rules/refusal';
import { REGIONS } from '@vanity/core/rules/regions';
import { USUAL_PHONE_PREFIXES, type SearchQuery } from '@vanity/core/rules/search';
import { useSnapshot } from 'valtio';
import { useTradedTypes } from '../../api/queries.ts';
import { findOption } from '../../navigation/routes.ts';
import { useTranslator } from '../../state/preferences.ts';
import { Button } from '../../ui/button.tsx';
import { ChoiceChips } from '../../ui/chip.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Menu, SwitchRow } from '../../ui/menu-row.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { AmountField, TextField } from '../../ui/text-field.tsx';
import { replaceSearch, searchState, updateSearch } from './search-state.ts';

const NO_TYPE_SPECIFIC_FILTERS = {
  region: undefined,
  plateCode: undefined,
  digitCount: undefined,
  prefix: undefined,
};

export function FilterSheet({ onClose }: { onClose: () => void }) {
  const { translate } = useTranslator();
  const { query } = useSnapshot(searchState, { sync: true });
  const types = useTradedTypes();
  const selectedTypes = query.type ? [query.type] : types;
  const prefixes = selectedTypes.flatMap((type) =>
    type === 'plate' ? [] : USUAL_PHONE_PREFIXES[type],
  );

  /** Pressing the selected option again clears the filter. */
  function getChoiceProps<Name extends keyof SearchQuery>(name: Name) {
    return {
      showsLabel: true,
      selected: query[name],
      onSelect: (option: SearchQuery[Name]) =>
        updateSearch({ [name]: option === query[name] ? undefined : option }),
    };
  }

  function getInputProps(
    name: 'plateCode' | 'minPrice' | 'maxPrice',
    parse: (text: string) => unknown,
  ) {
    const value = query[name] ?? '';
    const result = value && parse(value);
    return {
      value,
      refusal: isRefusal(result) ? result : null,
      onChangeText: (text: string) => updateSearch({ [name]: text }),
    };
  }
  const inputs = {
    plateCode: getInputProps('plateCode', parsePlateCode),
    minPrice: getInputProps('minPrice', parseAmount),
    maxPrice: getInputProps('maxPrice', parseAmount),
  };

  return (
    <Sheet
      title={translate('search.filters')}
      onClose={onClose}
      footer={
        <>
          <Button
            label={translate('search.clearFilters')}
            onPress={() => replaceSearch({ q: query.q, sort: query.sort })}
          />
          <Button
            grow={1}
            kind="primary"
            label={translate('search.showResults')}
            isDisabled={Object.values(inputs).some(({ refusal }) => refusal)}
            onPress={onClose}
          />
        </>
      }
    >
      <ChoiceChips
        {...getChoiceProps('type')}
        label={translate('number.type')}
        options={types}
        getLabel={(type) => translate(`number.${type}`)}
        onSelect={(type) =>
          updateSearch({
            ...NO_TYPE_SPECIFIC_FILTERS,
            type: type === query.type ? undefined : type,
          })
        }
      />
      <ChoiceChips
        {...getChoiceProps('saleMode')}
        label={translate('number.saleMode')}
        options={SALE_MODES}
        getLabel={(mode) => translate(`number.${mode}`)}
      />
      <Row style={{ alignItems: 'flex-start' }}>
        <Column fills>
          <AmountField label={translate('search.minPrice')} {...inputs.minPrice} />
        </Column>
        <Column fills>
          <AmountField label={translate('search.maxPrice')} {...inputs.maxPrice} />
        </Column>
      </Row>
      {selectedTypes.includes('plate') && (
        <>
          <ChoiceChips
            {...getChoiceProps('region')}
            label={translate('number.region')}
            options={REGIONS}
            getLabel={(region) => translate(`number.${region}`)}
          />
          <ChoiceChips
            {...getChoiceProps('digitCount')}
            selected={findOption(PLATE_DIGIT_COUNTS, String(query.digitCount))}
            label={translate('search.digitCount')}
            options={PLATE_DIGIT_COUNTS}
            getLabel={(count) => translate(`number.digits${count}`)}
          />
          <TextField
            label={translate('number.plateCode')}
            autoCapitalize="characters"
            isLeftToRight
            {...inputs.plateCode}
          />
        </>
      )}
      {prefixes.length > 0 && (
        <ChoiceChips
          {...getChoiceProps('prefix')}
          label={translate('search.prefix')}
          options={prefixes}
          getLabel={String}
        />
      )}
      <ChoiceChips
        {...getChoiceProps('pattern')}
        label={translate('search.pattern')}
        options={PATTERNS}
        getLabel={(pattern) => translate(`number.${pattern}`)}
      />
      <Menu>
        <SwitchRow
          label={translate('listing.ownerVerified')}
          isOn={query.ownerVerified === true}
          onChange={(ownerVerified) => updateSearch({ ownerVerified })}
        />
        <SwitchRow
          label={translate('search.soldNumbers')}
          isOn={query.status === 'sold'}
          onChange={(isOn) => updateSearch({ status: isOn ? 'sold' : undefined })}
        />
      </Menu>
    </Sheet>
  );
}
