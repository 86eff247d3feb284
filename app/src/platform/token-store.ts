import * as SecureStore from 'expo-secure-store';
import { storage } from './storage';
import type { Account } from './types';

const accountKey = 'account';
// The iOS keychain outlives an uninstall and ordinary storage does not, so a token without this mark is a leftover.
const savedByThisInstallKey = 'account-saved';
// The trip's location task reads the token while the phone is locked.
const keychain = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export async function loadAccount(): Promise<Account | null> {
  if (!(await storage.getItem(savedByThisInstallKey))) {
    await SecureStore.deleteItemAsync(accountKey, keychain);
    return null;
  }
  // A keystore that cannot decrypt its entry leaves her signed out, not stuck.
  const saved = await SecureStore.getItemAsync(accountKey, keychain).catch(() => null);
  return saved ? (JSON.parse(saved) as Account) : null;
}

export async function saveAccount({ userId, token }: Account): Promise<void> {
  await SecureStore.setItemAsync(accountKey, JSON.stringify({ userId, token }), keychain);
  await storage.setItem(savedByThisInstallKey, 'yes');
}

export async function forgetAccount(userId: string): Promise<void> {
  if ((await loadAccount())?.userId === userId) await SecureStore.deleteItemAsync(accountKey, keychain);
}
