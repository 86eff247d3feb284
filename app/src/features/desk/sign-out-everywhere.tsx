import { td } from '@home-saree/domain/text/desk';
import { StepDialog } from './desk-action';

export function SignOutEverywhere({ userId }: { userId: string }) {
  return (
    <StepDialog
      variant="quiet"
      label={td('records.signOut')}
      message={td('records.signOutHelp')}
      route="POST /users/:id/sign-out"
      input={() => ({ params: { id: userId } })}
    />
  );
}
