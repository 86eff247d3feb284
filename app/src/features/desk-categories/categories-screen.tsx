import type { Category } from '@home-saree/domain/contract';
import { td } from '@home-saree/domain/text/desk';
import { useQuery } from '@tanstack/react-query';
import Layers from 'lucide-react-native/icons/layers';
import { useState } from 'react';
import { CompactRow, DeskPage, StepButton, StepDialog, useSelection } from '@/features/desk';
import { photoProps } from '@/lib/photo-url';
import { apiList } from '@/lib/queries';
import { useAction } from '@/lib/use-action';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Field } from '@/ui/field';
import { Photo } from '@/ui/photo';
import { Row } from '@/ui/row';
import { AddCategory } from './add-category';

const cover = ({ photo }: Category) => <Photo {...photoProps(photo, 'thumb')} alt="" width={36} />;

function CategoryEditor({ category, all }: { category: Category; all: Category[] }) {
  const [name, setName] = useState(category.name);
  const change = useAction('PATCH /categories/:id');
  const params = { id: category.id };
  const at = all.indexOf(category);

  async function moveTo(position: number) {
    const order = all.filter((other) => other !== category);
    order.splice(position, 0, category);
    for (const [sort, each] of order.entries()) {
      if (each.sort !== sort) await change.mutateAsync({ params: { id: each.id }, body: { sort } });
    }
  }
  const mover = (position: number) => ({
    variant: 'secondary' as const,
    disabled: change.isPending || !all[position],
    // The action has already shown the error.
    onPress: () => void moveTo(position).catch(() => undefined),
  });

  return (
    <>
      <Field label={td('categories.name')} value={name} onChangeText={setName} />
      <Row wrap gap="sm">
        {name !== category.name && (
          <StepButton
            variant="primary"
            label={td('shell.save')}
            route="PATCH /categories/:id"
            input={{ params, body: { name } }}
          />
        )}
        <Button label={td('categories.up')} {...mover(at - 1)} />
        <Button label={td('categories.down')} {...mover(at + 1)} />
        <StepDialog
          variant="quiet"
          destructive
          label={td('categories.remove')}
          message={td('categories.removeHelp')}
          route="DELETE /categories/:id"
          input={() => ({ params })}
        />
      </Row>
    </>
  );
}

export function CategoriesScreen() {
  const [id] = useSelection();
  const query = useQuery(apiList('GET /categories'));
  const all = query.data ?? [];
  const open = all.find((category) => category.id === id);
  return (
    <DeskPage
      title={td('shell.sections.categories')}
      tools={<AddCategory />}
      query={query}
      empty={<EmptyState icon={Layers} title={td('categories.none')} message={td('categories.noneHelp')} />}
      columns={[
        { title: '', cell: cover, width: 36 },
        { title: td('categories.order'), cell: (category) => category.name },
      ]}
      compactRow={(category) => <CompactRow leading={cover(category)} title={category.name} />}
      detailTitle={open?.name ?? ''}
      detail={open && <CategoryEditor key={open.id} category={open} all={all} />}
    />
  );
}
