import type { Saree } from '@home-saree/domain/contract';
import { useAtom } from 'jotai';
import { useState } from 'react';
import { ValidationError } from 'yup';
import { deviceAtom } from '@/lib/device-state';
import { sareeSchema, typedFields, type TypedFields } from './saree-fields';

const editsAtom = deviceAtom<Record<string, Partial<TypedFields> | undefined>>('saree-edits', {});

function check(fields: TypedFields) {
  try {
    return { valid: sareeSchema.validateSync(fields, { abortEarly: false }), problems: [] };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return { valid: undefined, problems: error.inner };
  }
}

/**
 * Holds only what she has edited, over the saree as the server has it now.
 * So a stale editor overwrites nothing, and opening another row loses no typing.
 */
export function useSareeDraft(saree?: Saree) {
  const key = saree?.id ?? 'new';
  const [allEdits, setAllEdits] = useAtom(editsAtom);
  const [showsErrors, setShowsErrors] = useState(false);
  const edits = allEdits[key] ?? {};
  const fields = { ...typedFields(saree), ...edits };
  const { valid, problems } = check(fields);

  return {
    fields,
    isEdited: Object.keys(edits).length > 0,
    hasErrors: showsErrors && !valid,
    errorOf: (name: keyof TypedFields) =>
      showsErrors ? problems.find(({ path }) => path === name)?.message : undefined,
    edit: (changes: Partial<TypedFields>) =>
      setAllEdits((all) => ({ ...all, [key]: { ...all[key], ...changes } })),
    discard: () => setAllEdits((all) => ({ ...all, [key]: undefined })),
    /** The whole saree and the edited part of it, or nothing while a field is wrong. */
    submit() {
      setShowsErrors(true);
      if (!valid) return undefined;
      const whole = { ...valid, sku: valid.sku || undefined };
      return {
        whole,
        edited: Object.fromEntries(Object.entries(whole).filter(([name]) => name in edits)),
      };
    },
  };
}
