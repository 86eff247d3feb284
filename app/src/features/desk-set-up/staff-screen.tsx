import type { StaffMember } from '@home-saree/domain/contract';
import { formatPhone, mobilePattern, normalisePhone } from '@home-saree/domain/rules/patterns';
import { staffRoles } from '@home-saree/domain/rules/roles';
import { t } from '@home-saree/domain/text';
import { td } from '@home-saree/domain/text/desk';
import { useQuery } from '@tanstack/react-query';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import {
  CompactRow,
  DeskPage,
  NewButton,
  SignOutEverywhere,
  StepDialog,
  useSelection,
} from '@/features/desk';
import { apiList } from '@/lib/queries';
import { ChipGroup } from '@/ui/chip-group';
import { EmptyState } from '@/ui/empty-state';
import { Field } from '@/ui/field';
import { Row } from '@/ui/row';

const roleOf = ({ role }: StaffMember) => t(`words.role.${role}`);

function MemberEditor({ member }: { member?: StaffMember }) {
  const [, open] = useSelection();
  const [name, setName] = useState(member?.name ?? '');
  const [typedPhone, setTypedPhone] = useState(member?.phone ?? '');
  const [role, setRole] = useState<(typeof staffRoles)[number]>(
    member?.role === 'operator' ? 'operator' : 'stylist',
  );
  const phone = normalisePhone(typedPhone);
  const isComplete = name.trim() !== '' && mobilePattern.test(phone);
  return (
    <>
      <Field label={td('setUp.staff.name')} value={name} onChangeText={setName} />
      <Field
        label={td('setUp.staff.phone')}
        inputMode="tel"
        readOnly={member !== undefined}
        value={typedPhone}
        onChangeText={setTypedPhone}
      />
      <ChipGroup
        label={td('setUp.staff.role')}
        options={staffRoles.map((value) => ({ value, label: t(`words.role.${value}`) }))}
        value={role}
        onChange={setRole}
      />
      <Row wrap gap="sm">
        <StepDialog
          variant="primary"
          label={td('shell.save')}
          message={isComplete ? td(`setUp.staff.grants.${role}`, { phone: formatPhone(phone) }) : undefined}
          route="POST /staff"
          input={() => ({ body: { name, phone, role } })}
          disabledReason={isComplete ? undefined : td('setUp.staff.incomplete')}
          onDone={() => open()}
        />
        {member && <SignOutEverywhere userId={member.id} />}
        {member && (
          <StepDialog
            variant="quiet"
            destructive
            label={td('setUp.staff.remove')}
            message={td('setUp.staff.removeHelp', { name: member.name })}
            route="DELETE /staff/:id"
            input={() => ({ params: { id: member.id } })}
          />
        )}
      </Row>
    </>
  );
}

export function StaffScreen() {
  const [id] = useSelection();
  const query = useQuery(apiList('GET /staff'));
  const member = query.data?.find((each) => each.id === id);
  return (
    <DeskPage
      title={td('shell.sections.staff')}
      tools={
        <Row justify="flex-end">
          <NewButton label={td('setUp.staff.new')} />
        </Row>
      }
      query={query}
      empty={<EmptyState icon={Users} title={td('setUp.staff.none')} />}
      columns={[
        { title: td('setUp.staff.name'), cell: (each) => each.name },
        { title: td('setUp.staff.phone'), cell: (each) => formatPhone(each.phone) },
        { title: td('setUp.staff.role'), cell: roleOf },
      ]}
      compactRow={(each) => (
        <CompactRow title={each.name} detail={`${roleOf(each)} · ${formatPhone(each.phone)}`} />
      )}
      detailTitle={member?.name ?? td('setUp.staff.new')}
      detail={(member || id === 'new') && <MemberEditor key={id} member={member} />}
    />
  );
}
