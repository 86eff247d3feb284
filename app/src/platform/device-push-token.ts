import { randomId } from './random-id';
import { storage } from './storage';

const tokenKey = 'push-token';

/** Pushes arrive over the shop's own socket, so the token only has to tell this install from others. */
export async function devicePushToken(): Promise<string> {
  const saved = await storage.getItem(tokenKey);
  if (saved) return saved;
  const token = `local:${randomId()}`;
  await storage.setItem(tokenKey, token);
  return token;
}
