import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { callPhone, navigateTo } from '@/platform/links';
import { MapView } from '@/platform/map';
import { ToastRoot } from '@/platform/toast';
import { device } from '../setup/device';
import { runOn } from './phones';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

const address = '12 Temple Street, Malleswaram';
const home = { id: 'home', kind: 'home', label: 'Home', lat: 13.003, lng: 77.564 };
const stylist = { id: 'stylist', kind: 'stylist', label: 'Meena', lat: 12.93, lng: 77.62 };

function showMap(os, hasGoogleMapsKey, props) {
  runOn(os);
  Constants.expoConfig.extra = { hasGoogleMapsKey };
  render(<MapView pins={[home]} label={address} colours={{}} {...props} />);
}

test('Android with no Google key shows the address and Open in Maps, and no map', () => {
  showMap('android', false);
  expect(screen.getByText(address)).toBeOnTheScreen();
  expect(screen.queryByText('Home')).toBeNull();
  fireEvent.press(screen.getByRole('link', { name: 'Open in Maps' }));
  expect(device.openedLinks).toEqual(['https://www.google.com/maps/search/?api=1&query=13.003%2C77.564']);
});

test.each([
  ['android', true],
  ['ios', false],
])('%s (key: %s) draws a map with both pins in view', (os, hasKey) => {
  showMap(os, hasKey, { pins: [home, stylist] });
  const region = screen.getByLabelText(address).props.initialRegion;
  for (const pin of [home, stylist]) {
    expect(screen.getByText(pin.label)).toBeOnTheScreen();
    expect(Math.abs(pin.lat - region.latitude)).toBeLessThan(region.latitudeDelta / 2);
    expect(Math.abs(pin.lng - region.longitude)).toBeLessThan(region.longitudeDelta / 2);
  }
});

test('a tap on the map picks that point', () => {
  const onPick = jest.fn();
  showMap('ios', false, { pins: [], centre: home, onPick });
  fireEvent.press(screen.getByLabelText(address), {
    nativeEvent: { coordinate: { latitude: 13, longitude: 77.5 } },
  });
  expect(onPick.mock.calls).toEqual([[{ lat: 13, lng: 77.5 }]]);
});

test('Call and Navigate hand over to the dialler and to Maps', () => {
  callPhone('98450 12345');
  navigateTo('#4, 1st Main & Cross');
  expect(device.openedLinks).toEqual([
    'tel:+919845012345',
    'https://www.google.com/maps/dir/?api=1&destination=%234%2C%201st%20Main%20%26%20Cross',
  ]);
});

test('a tablet that cannot call shows the number', async () => {
  device.schemes = [];
  render(<ToastRoot colours={{}} />);
  callPhone('98450 12345');
  expect(await screen.findByText(/The number is 98450 12345/)).toBeOnTheScreen();
});
