import * as v from 'valibot';
import type { SmsSender } from '../core/ports';
import { callService } from './call-service';

interface Msg91Settings {
  authKey: string;
  /** MSG91's own id for the template, not the DLT one. */
  templateId: string;
  /** The template's name for the code, which is case-sensitive. */
  codeVariable: string;
  /** Such as https://control.msg91.com */
  baseUrl: string;
}

const Reply = v.object({ type: v.string(), message: v.optional(v.unknown()) });

/** Success means that MSG91 took the message, not that it arrived. Nothing is retried, since she can ask again. */
export function msg91Sms({ authKey, templateId, codeVariable, baseUrl }: Msg91Settings): SmsSender {
  return {
    async sendCode(phone, code) {
      const { ok, status, body } = await callService(new URL(baseUrl).origin, '/api/v5/flow', {
        method: 'POST',
        headers: { authkey: authKey },
        body: { template_id: templateId, recipients: [{ [codeVariable]: code, mobiles: `91${phone}` }] },
      });
      const reply = v.is(Reply, body) ? body : undefined;
      // A refusal can come with status 200.
      if (ok && reply?.type === 'success') return;
      // This goes to the log, which must hold no phone number or code.
      const reason = String(reply?.message ?? 'no reason given').replace(/\d{6,}/g, '…');
      throw new Error(`MSG91 did not take a code (HTTP ${status}): ${reason}`);
    },
  };
}
