import { t } from '@home-saree/domain/text';
import { useEffect, useState } from 'react';
import { Button } from '@/ui/button';

interface ResendButtonProps {
  /** By the device's clock, since only the length of the wait matters. */
  atMs: number;
  busy: boolean;
  onPress: () => void;
}

export function ResendButton({ atMs, busy, onPress }: ResendButtonProps) {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  const seconds = Math.ceil((atMs - nowMs) / 1000);
  const label = seconds > 0 ? t('auth.resendIn', { seconds }) : t('auth.resend');
  return <Button variant="quiet" label={label} disabled={seconds > 0} busy={busy} onPress={onPress} />;
}
