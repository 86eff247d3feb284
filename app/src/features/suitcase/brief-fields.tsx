import { limits } from '@home-saree/domain/rules/limits';
import { formatRupees } from '@home-saree/domain/rules/money';
import { occasions } from '@home-saree/domain/rules/sarees';
import { t } from '@home-saree/domain/text';
import { ChipGroup } from '@/ui/chip-group';
import { Field } from '@/ui/field';
import { Section } from '@/ui/section';
import type { Draft } from './draft';

const budgetsPaise = [5_000_00, 10_000_00, 25_000_00, 50_000_00, 1_00_000_00];

export function BriefFields({ draft, onChange }: { draft: Draft; onChange: (changes: Draft) => void }) {
  return (
    <Section title={t('bookings.book.brief')} detail={t('bookings.book.briefHelp')}>
      <ChipGroup
        label={t('bookings.occasion')}
        options={occasions.map((value) => ({ value, label: t(`words.occasion.${value}`) }))}
        value={draft.occasion}
        onChange={(value) => onChange({ occasion: value === draft.occasion ? undefined : value })}
      />
      <ChipGroup
        label={t('bookings.budget')}
        options={budgetsPaise.map((value) => ({
          value,
          label: t('bookings.upTo', { amount: formatRupees(value) }),
        }))}
        value={draft.budgetPaise}
        onChange={(value) => onChange({ budgetPaise: value === draft.budgetPaise ? undefined : value })}
      />
      <Field
        label={t('bookings.book.note')}
        hint={t('bookings.book.noteHint')}
        error={
          (draft.note?.length ?? 0) > limits.noteChars
            ? t('bookings.book.noteLong', { limit: limits.noteChars })
            : undefined
        }
        multiline
        value={draft.note ?? ''}
        onChangeText={(note) => onChange({ note })}
      />
    </Section>
  );
}
