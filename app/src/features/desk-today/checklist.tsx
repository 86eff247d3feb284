import { td } from '@home-saree/domain/text/desk';
import { useQuery } from '@tanstack/react-query';
import { useAtom } from 'jotai';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { deviceAtom } from '@/lib/device-state';
import { apiQuery } from '@/lib/queries';
import { Icon } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { Panel } from '@/ui/panel';
import { Section } from '@/ui/section';
import { pageWidths } from '@/ui/tokens';

const steps = [
  { step: 'shop', href: '/desk/shop' },
  { step: 'areas', href: '/desk/areas?open=new' },
  { step: 'staff', href: '/desk/staff?open=new' },
  { step: 'slots', href: '/desk/pattern' },
  { step: 'catalogue', href: '/desk/import' },
  { step: 'photos', href: '/desk/photos' },
  { step: 'order', href: '/desk/sale' },
] as const;

/** For an owner who means to skip a step, such as one who does every visit herself. */
const hiddenAtom = deviceAtom('checklist-hidden', false);

export function Checklist() {
  const [hidden, setHidden] = useAtom(hiddenAtom);
  const done = useQuery({ ...apiQuery('GET /desk/checklist'), enabled: !hidden }).data?.done;
  if (hidden || !done || done.length === steps.length) return null;
  return (
    <Panel style={{ maxWidth: pageWidths.narrow }}>
      <Section
        title={td('today.checklist.title')}
        detail={td('today.checklist.progress', { done: done.length, total: steps.length })}
        action={
          done.includes('order')
            ? { label: td('today.checklist.hide'), onPress: () => setHidden(true) }
            : undefined
        }
        gap="none"
      >
        {steps.map(({ step, href }, index) => {
          const isDone = done.includes(step);
          return (
            <ListRow
              key={step}
              href={href}
              leading={<Icon icon={isDone ? CircleCheck : Circle} tone={isDone ? 'success' : 'muted'} />}
              title={td(`today.checklist.${step}.title`)}
              detail={td(isDone ? 'today.checklist.done' : `today.checklist.${step}.help`)}
              divider={index < steps.length - 1}
            />
          );
        })}
      </Section>
    </Panel>
  );
}
