import { td } from '@home-saree/domain/text/desk';
import { useState } from 'react';
import { Complaints } from '@/features/help';
import { Field } from '@/ui/field';
import { Row } from '@/ui/row';
import { StepDialog } from './desk-action';

function Reply({ id }: { id: string }) {
  const [reply, setReply] = useState('');
  return (
    <Row>
      <StepDialog
        label={td('records.reply')}
        message={td('records.replyHelp')}
        route="POST /complaints/:id/reply"
        input={() => ({ params: { id }, body: { reply } })}
        disabledReason={reply.trim() ? undefined : td('shell.required')}
      >
        <Field label={td('records.yourReply')} multiline value={reply} onChangeText={setReply} />
      </StepDialog>
    </Row>
  );
}

export function DeskComplaints({ ownerId }: { ownerId: string }) {
  return <Complaints ownerId={ownerId} unanswered={({ id }) => <Reply id={id} />} />;
}
