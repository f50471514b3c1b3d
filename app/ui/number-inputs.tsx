import type { FieldRefusals } from '@vanity/core/forms/fields';
import { DIGIT_COUNT_RANGES, parseNumber, type VanityNumber } from '@vanity/core/rules/numbers';
import { detectPatterns } from '@vanity/core/rules/patterns';
import { isRefusal } from '@vanity/core/rules/refusal';
import { REGIONS, USUAL_PLATE_CODES } from '@vanity/core/rules/regions';
import { compactTypedText } from '@vanity/core/rules/typed-text';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTradedTypes } from '../api/queries.ts';
import type { NumberFields } from '../state/drafts.ts';
import { useTranslator } from '../state/preferences.ts';
import { IconButton } from './button.tsx';
import { ChoiceChips } from './chip.tsx';
import { Column, Row } from './layout.tsx';
import { NumberStage, PatternTags } from './number-stage.tsx';
import { SelectField } from './select-field.tsx';
import { Sheet } from './sheet.tsx';
import { FieldError, TextField } from './text-field.tsx';
import { Text } from './text.tsx';

/** Returns as much of a partly typed number as can be drawn. */
function toPartialNumber({ type, region, plateCode, value }: NumberFields): VanityNumber {
  const digits = compactTypedText(value)
    .replace(/\D/g, '')
    .slice(0, DIGIT_COUNT_RANGES[type].maximum);
  if (type !== 'plate') return { type, value: digits, plateCode: null, region: null };
  return {
    type,
    region,
    value: digits,
    plateCode: compactTypedText(plateCode).toUpperCase().slice(0, 2) || null,
  };
}

export function NumberPreview({ fields }: { fields: NumberFields }) {
  const { translate } = useTranslator();
  const number = parseNumber(fields);
  return (
    <NumberStage number={isRefusal(number) ? toPartialNumber(fields) : number}>
      <Row wraps gap={6} style={styles.tags}>
        {fields.value === '' && (
          <Text variant="caption" color="text">
            {translate('number.previewHint')}
          </Text>
        )}
        <PatternTags patterns={isRefusal(number) ? [] : detectPatterns(number)} />
      </Row>
    </NumberStage>
  );
}

interface Props {
  fields: NumberFields;
  onChange: (changes: Partial<NumberFields>) => void;
  refusals: FieldRefusals;
  isLocked?: boolean;
}

function PlateCodeField({ fields, onChange, refusals, isLocked }: Props) {
  const { translate } = useTranslator();
  const [isListOpen, setIsListOpen] = useState(false);
  const listLabel = translate('number.usualCodes');
  return (
    <>
      <TextField
        label={translate('number.plateCode')}
        value={fields.plateCode}
        onChangeText={(plateCode) => onChange({ plateCode })}
        refusal={refusals['plateCode']}
        autoCapitalize="characters"
        readOnly={isLocked}
        isLeftToRight
        trailing={
          !isLocked && (
            <View style={styles.codeButton}>
              <IconButton icon="expand" label={listLabel} onPress={() => setIsListOpen(true)} />
            </View>
          )
        }
      />
      {isListOpen && (
        <Sheet title={listLabel} onClose={() => setIsListOpen(false)}>
          <ChoiceChips
            label={listLabel}
            options={USUAL_PLATE_CODES[fields.region]}
            selected={fields.plateCode.toUpperCase()}
            getLabel={String}
            onSelect={(plateCode) => {
              onChange({ plateCode });
              setIsListOpen(false);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

export function NumberInputs(props: Props) {
  const { fields, onChange, refusals, isLocked } = props;
  const { translate } = useTranslator();
  const isPlate = fields.type === 'plate';
  return (
    <Column>
      <ChoiceChips
        label={translate('number.type')}
        options={useTradedTypes()}
        selected={fields.type}
        getLabel={(type) => translate(`number.${type}`)}
        onSelect={(type) => onChange({ type })}
        isDisabled={isLocked}
      />
      <FieldError refusal={refusals['type']} />
      <Row wraps style={styles.inputs}>
        {isPlate && (
          <>
            <View style={styles.region}>
              <SelectField
                label={translate('number.region')}
                options={REGIONS}
                selected={fields.region}
                getLabel={(region) => translate(`number.${region}`)}
                onSelect={(region) => onChange({ region })}
                isDisabled={isLocked}
              />
            </View>
            <View style={styles.code}>
              <PlateCodeField {...props} />
            </View>
          </>
        )}
        <View style={styles.value}>
          <TextField
            label={translate('number.value')}
            value={fields.value}
            onChangeText={(value) => onChange({ value })}
            refusal={refusals['value']}
            inputMode={isPlate ? 'numeric' : 'tel'}
            readOnly={isLocked}
            isLeftToRight
          />
        </View>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  tags: { minHeight: 24, justifyContent: 'center' },
  inputs: { alignItems: 'flex-start' },
  region: { flexBasis: 140, flexGrow: 1 },
  code: { flexBasis: 92, flexGrow: 0.3 },
  codeButton: { marginStart: -8 },
  value: { flexBasis: 96, flexGrow: 1 },
});
