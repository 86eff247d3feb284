import type { Account } from './types';

// Tokens are shared by the browser's tabs, but each tab remembers which account it shows.
const tokenKey = (userId: string) => `token:${userId}`;
const lastAccountKey = 'last-account';
const tabAccountKey = 'tab-account';
const signedOut = '';

function showInThisTab(userId: string) {
  sessionStorage.setItem(tabAccountKey, userId);
  localStorage.setItem(lastAccountKey, userId);
}

export async function loadAccount(): Promise<Account | null> {
  const userId = sessionStorage.getItem(tabAccountKey) ?? localStorage.getItem(lastAccountKey);
  const token = userId && localStorage.getItem(tokenKey(userId));
  if (!userId || !token) return null;
  showInThisTab(userId);
  return { userId, token };
}

export async function saveAccount({ userId, token }: Account): Promise<void> {
  localStorage.setItem(tokenKey(userId), token);
  showInThisTab(userId);
}

export async function forgetAccount(userId: string): Promise<void> {
  localStorage.removeItem(tokenKey(userId));
  if (localStorage.getItem(lastAccountKey) === userId) localStorage.removeItem(lastAccountKey);
  if (sessionStorage.getItem(tabAccountKey) === userId) sessionStorage.setItem(tabAccountKey, signedOut);
}
