import AsyncStorage from '@react-native-async-storage/async-storage';
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY } from 'expo-secure-store';
import * as phone from '@/platform/token-store';
import * as web from '@/platform/token-store.web';
import { device } from '../setup/device';

const [asha, meena, lata] = ['asha', 'meena', 'lata'].map((userId) => ({
  userId,
  token: `secret-${userId}`,
}));

describe('on a phone', () => {
  test('the token is kept in the keychain alone, readable while locked', async () => {
    await phone.saveAccount(asha);
    expect(await phone.loadAccount()).toEqual(asha);
    expect([...device.keychain.values()]).toMatchObject([
      { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY },
    ]);
    expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(
      asha.token,
    );
  });

  test('a reinstall does not inherit the token', async () => {
    await phone.saveAccount(asha);
    await AsyncStorage.clear();
    expect(await phone.loadAccount()).toBeNull();
    expect(device.keychain.size).toBe(0);
  });

  test('only the named account is forgotten', async () => {
    await phone.saveAccount(asha);
    await phone.forgetAccount('meena');
    expect(await phone.loadAccount()).toEqual(asha);
    await phone.forgetAccount('asha');
    expect(await phone.loadAccount()).toBeNull();
  });
});

describe('in a browser', () => {
  function webStorage() {
    const items = new Map();
    return {
      getItem: (key) => items.get(key) ?? null,
      setItem: (key, value) => items.set(key, value),
      removeItem: (key) => items.delete(key),
    };
  }
  function newTab() {
    const sessionStorage = webStorage();
    return () => {
      globalThis.sessionStorage = sessionStorage;
      return web;
    };
  }
  beforeEach(() => {
    globalThis.localStorage = webStorage();
  });

  test('three tabs hold three accounts, and a fourth opens the last one used', async () => {
    const tabs = [asha, meena, lata].map((account) => [newTab(), account]);
    for (const [tab, account] of tabs) await tab().saveAccount(account);
    for (const [tab, account] of tabs.reverse()) expect(await tab().loadAccount()).toEqual(account);
    expect(await newTab()().loadAccount()).toEqual(asha);
  });

  test("signing out ends that account's tabs, which do not slip into another account", async () => {
    const [first, second, staff] = [newTab(), newTab(), newTab()];
    await first().saveAccount(asha);
    expect(await second().loadAccount()).toEqual(asha);
    await staff().saveAccount(meena);
    await first().forgetAccount('asha');
    expect(await first().loadAccount()).toBeNull();
    expect(await second().loadAccount()).toBeNull();
    expect(await staff().loadAccount()).toEqual(meena);
  });
});
