import { isRefusal, type Refusal } from '@vanity/core/rules/refusal';
import { useState } from 'react';
import type { ActionState } from '../api/use-action.ts';

export type FieldParser = (text: string) => unknown;

export function requireText(text: string): string | Refusal {
  return text.trim() === '' ? { code: 'required' } : text;
}

export function getFieldRefusal({ refusal }: ActionState, field: string): Refusal | null {
  return refusal?.field === field ? refusal : null;
}

/** Holds typed text, and checks it with the same core parsers that the server uses. */
export function useForm<Field extends string>(initialValues: Record<Field, string>) {
  const [values, setValues] = useState(initialValues);
  const [refusals, setRefusals] = useState<Partial<Record<Field, Refusal>>>({});

  function setField(field: Field, text: string): void {
    setValues((current) => ({ ...current, [field]: text }));
    setRefusals((current) => ({ ...current, [field]: undefined }));
  }

  function validateFields(parsers: Partial<Record<Field, FieldParser>>): boolean {
    const found: Partial<Record<Field, Refusal>> = {};
    for (const field in parsers) {
      const result = parsers[field]?.(values[field]);
      if (isRefusal(result)) found[field] = result;
    }
    setRefusals(found);
    return Object.keys(found).length === 0;
  }

  /** The field also shows `action`'s refusal when that names it. */
  function getFieldProps(field: Field, action: ActionState) {
    return {
      value: values[field],
      refusal: refusals[field] ?? getFieldRefusal(action, field),
      onChangeText: (text: string) => {
        setField(field, text);
        action.reset();
      },
    };
  }

  return { values, setField, validateFields, getFieldProps };
}
