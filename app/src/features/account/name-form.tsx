import { t } from '@home-saree/domain/text';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { useOfflineReason } from '@/lib/connection';
import { shortText } from '@/lib/form-text';
import { updateUser } from '@/lib/session';
import { useAction } from '@/lib/use-action';
import { toast } from '@/platform/toast';
import { Button } from '@/ui/button';
import { FormField } from '@/ui/form-field';
import { Stack } from '@/ui/stack';

const schema = object({ name: shortText.required(() => t('account.nameMissing')) });

export function NameForm({ name }: { name: string }) {
  const offline = useOfflineReason();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: yupResolver(schema),
    values: { name },
  });
  const save = useAction('PATCH /me', {
    onSuccess(user) {
      updateUser(user);
      toast.success(t('account.nameSaved'));
    },
    onError: ({ message }) => setError('name', { message }),
  });
  const submit = () => void handleSubmit((body) => save.mutate({ body }))();
  return (
    <Stack>
      <FormField
        control={control}
        name="name"
        label={t('account.name')}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      {(formState.isDirty || !name) && (
        <Button
          label={t('account.saveName')}
          busy={save.isPending}
          disabledReason={offline}
          onPress={submit}
        />
      )}
    </Stack>
  );
}
