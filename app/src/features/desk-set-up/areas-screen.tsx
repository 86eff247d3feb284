import type { ServiceArea } from '@home-saree/domain/contract';
import { pointOf, type Point } from '@home-saree/domain/rules/eta';
import { td } from '@home-saree/domain/text/desk';
import { useInfiniteQuery } from '@tanstack/react-query';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { AreaMap } from '@/features/addresses';
import { CompactRow, DeskPage, NewButton, StepButton, useSelection } from '@/features/desk';
import { apiPages } from '@/lib/queries';
import { useAction } from '@/lib/use-action';
import { EmptyState } from '@/ui/empty-state';
import { Row } from '@/ui/row';
import { Section } from '@/ui/section';
import { SwitchRow } from '@/ui/switch-row';
import { AddPins, services } from './add-pins';

const servicesOf = (area: ServiceArea) =>
  services.flatMap((service) => (area[service] ? [td(`setUp.areas.${service}`)] : [])).join(', ') ||
  td('setUp.areas.off');
const placeOf = ({ locality }: ServiceArea) => locality ?? td('setUp.areas.notInTable');

/** `near` is where the map opens for a PIN that has no centre yet. */
function AreaEditor({ area, near }: { area: ServiceArea; near?: Point }) {
  const params = { pin: area.pin };
  const change = useAction('PATCH /service-areas/:pin');
  const [picked, setPicked] = useState<Point>();
  const point = picked ?? pointOf(area);
  const centre = pointOf(area) ?? near;
  return (
    <>
      {services.map((service) => (
        <SwitchRow
          key={service}
          label={td(`setUp.areas.${service}`)}
          value={area[service]}
          disabled={change.isPending}
          onChange={(on) => change.mutate({ params, body: { [service]: on } })}
        />
      ))}
      {centre && (
        <Section title={td('setUp.areas.centre')} detail={td('setUp.areas.centreHelp')}>
          <AreaMap
            centre={centre}
            pins={point ? [{ ...point, id: 'centre', kind: 'home', label: area.pin }] : []}
            label={td('setUp.areas.centre')}
            onPick={setPicked}
          />
          {picked && picked.lat !== area.lat && (
            <StepButton
              variant="primary"
              label={td('shell.save')}
              route="PATCH /service-areas/:pin"
              input={{ params, body: { centre: picked } }}
            />
          )}
        </Section>
      )}
    </>
  );
}

export function AreasScreen() {
  const [pin] = useSelection();
  const query = useInfiniteQuery(apiPages('GET /service-areas'));
  const areas = query.data?.map((each) => ({ ...each, id: each.pin }));
  const area = areas?.find((each) => each.pin === pin);
  const near = areas?.map(pointOf).find((point) => point !== null);
  return (
    <DeskPage
      title={td('shell.sections.areas')}
      tools={
        <Row justify="flex-end">
          <NewButton label={td('setUp.areas.new')} />
        </Row>
      }
      query={{ ...query, data: areas }}
      empty={<EmptyState icon={MapPin} title={td('setUp.areas.none')} message={td('setUp.areas.noneHelp')} />}
      columns={[
        { title: td('bookings.pin'), cell: (each) => each.pin, width: 72 },
        { title: td('setUp.areas.place'), cell: placeOf, flex: 2 },
        { title: td('setUp.areas.services'), cell: servicesOf },
      ]}
      compactRow={(each) => <CompactRow title={`${each.pin} · ${placeOf(each)}`} detail={servicesOf(each)} />}
      detailTitle={area ? `${area.pin} · ${placeOf(area)}` : td('setUp.areas.new')}
      detail={pin === 'new' ? <AddPins /> : area && <AreaEditor key={area.pin} area={area} near={near} />}
    />
  );
}
