import type { Category } from '@home-saree/domain/contract';
import { td } from '@home-saree/domain/text/desk';
import { useState } from 'react';
import { useAction } from '@/lib/use-action';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { Row } from '@/ui/row';

export function AddCategory({ onAdded }: { onAdded?: (category: Category) => void }) {
  const [name, setName] = useState('');
  const add = useAction('POST /categories', {
    onSuccess(category) {
      setName('');
      onAdded?.(category);
    },
  });
  const submit = () => name.trim() && add.mutate({ body: { name } });
  return (
    <Row align="flex-end">
      <Field grow label={td('categories.new')} value={name} onChangeText={setName} onSubmitEditing={submit} />
      <Button
        variant="secondary"
        label={td('categories.add')}
        busy={add.isPending}
        disabled={!name.trim()}
        onPress={submit}
      />
    </Row>
  );
}
