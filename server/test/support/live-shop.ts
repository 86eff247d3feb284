import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { expect, onTestFinished } from 'vitest';
import { mockCashfree } from '../../../test-kit/mocks/cashfree.js';
import { mockExpoPush } from '../../../test-kit/mocks/expo-push.js';
import { mockMsg91 } from '../../../test-kit/mocks/msg91.js';
import { demoPhones, scenes } from '../../../test-kit/scenes.js';
import { cliPath, sender } from '../../../test-kit/start-shop.js';
import { liveFolder } from './commands';

/** For what another process has to do, on a machine that may be busy. */
export const eventually = (read) => expect.poll(read, { timeout: 30_000, interval: 100 });

/** A live shop's folder, whose providers are local mocks. Each call of `serve` starts one more process on it. */
export async function liveShop(extraSettings = {}) {
  const [cashfree, msg91, expo] = await Promise.all([mockCashfree(), mockMsg91(), mockExpoPush()]);
  onTestFinished(() => Promise.all([cashfree.stop(), msg91.stop(), expo.stop()]));
  const providers = {
    PUBLIC_URL: 'https://shop.invalid',
    CASHFREE_CLIENT_ID: cashfree.settings.clientId,
    CASHFREE_CLIENT_SECRET: cashfree.settings.clientSecret,
    CASHFREE_BASE_URL: cashfree.settings.baseUrl,
    MSG91_AUTH_KEY: msg91.settings.authKey,
    MSG91_TEMPLATE_ID: msg91.settings.templateId,
    MSG91_CODE_VARIABLE: msg91.settings.codeVariable,
    MSG91_BASE_URL: msg91.settings.baseUrl,
    EXPO_ACCESS_TOKEN: expo.settings.accessToken,
    EXPO_PUSH_BASE_URL: expo.settings.baseUrl,
  };
  const dir = await liveFolder({ ...providers, ...extraSettings });

  function clientOf(url) {
    const send = sender(url);
    const deliver = async (webhook) =>
      (await fetch(`${url}/payments/webhook`, { method: 'POST', ...webhook })).status;
    /** The scenes lean on two things that only the demo has. Here, the SMS and the bank do those. */
    async function sendAsInDemo(method, path, options) {
      const paymentId = /^\/payments\/(.+)\/result$/.exec(path)?.[1];
      if (paymentId) return { status: await deliver(cashfree.pay(paymentId)) };
      const reply = await send(method, path, options);
      return path === '/auth/otp'
        ? { ...reply, body: { ...reply.body, demoCode: msg91.codeFor(options.body.phone) } }
        : reply;
    }
    return { url, send, deliver, ...scenes(sendAsInDemo) };
  }

  async function serve(dataDir = dir, node = [process.execPath]) {
    const [program, ...args] = [...node, cliPath, 'serve', '--port', '0', '--data', dataDir];
    const child = spawn(program, args);
    const exited = once(child, 'close').then(([code]) => code);
    const stop = (signal = 'SIGTERM') => child.kill(signal) && exited;
    onTestFinished(() => stop('SIGKILL'));
    const log = [];
    const url = await new Promise((found, failed) => {
      createInterface(child.stderr).on('line', (line) => {
        log.push(line);
        const address = /listening at (http:[^"]+)/.exec(line);
        if (address) found(address[1]);
      });
      void exited.then(() => failed(new Error(log.join('\n'))));
    });
    return { ...clientOf(url), log, stop };
  }

  return { dir, providers, cashfree, msg91, expo, serve };
}

/** What an owner does on her first day. It answers with her. */
export async function setUp(server) {
  const desk = await server.operator();
  await desk.post('/service-areas', { pins: ['560038'], delivers: true, visits: true });
  await desk.post('/staff', { phone: demoPhones.stylist, name: 'Meena', role: 'stylist' });
  return desk;
}
