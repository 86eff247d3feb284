import { t } from '@home-saree/domain/text';
import { td } from '@home-saree/domain/text/desk';
import { useState } from 'react';
import { ChipGroup } from '@/ui/chip-group';
import { Field } from '@/ui/field';

/** No way is chosen at first, since a wrong default would spoil the day's cash count. */
export function useMoneyInHand<Method extends 'cash' | 'external' | 'waived'>(
  label: string,
  methods: Method[],
) {
  const [method, setMethod] = useState<Method>();
  const [typed, setTyped] = useState('');
  const reference = (method === 'external' && typed.trim()) || undefined;
  const labelOf = (value: 'cash' | 'external' | 'waived') =>
    value === 'waived' ? td('counter.waived') : t(`words.method.${value}`);
  return {
    body: method && (method !== 'external' || reference) ? { method, reference } : undefined,
    missing: method ? t('refusals.reference_needed') : td('counter.needMethod'),
    fields: (
      <>
        <ChipGroup
          label={label}
          options={methods.map((value) => ({ value, label: labelOf(value) }))}
          value={method}
          onChange={setMethod}
        />
        {method === 'external' && (
          <Field label={t('visits.record.reference')} value={typed} onChangeText={setTyped} />
        )}
      </>
    ),
  };
}
