import type { Policy, policyRoutes, ShopSettings } from '@home-saree/domain/contract';
import { formatRupees } from '@home-saree/domain/rules/money';
import { formatPhone } from '@home-saree/domain/rules/patterns';
import { pagePaths, policyNames, type PolicyName } from '@home-saree/domain/rules/screen-paths';
import type { FastifyInstance } from 'fastify';
import type { Db } from '../../core/db/database';
import { wholeList } from '../../core/db/paged';
import { setting } from '../../core/db/settings';
import { done, type Handlers } from '../../core/http/handlers';
import { readerOf } from '../../core/languages';
import type { Shop } from '../../core/shop';
import { shopSettings } from '../shop';
import { sendShopPage } from './parts';
import { standardPolicies } from './standard-policies';

const ownWording = (name: PolicyName) => setting<string | null>(`policy.${name}`, null);

async function policyOf(db: Db, name: PolicyName): Promise<Policy> {
  const own = await ownWording(name).read(db);
  return { name, text: own ?? standardPolicies[name], isEdited: own !== null };
}

/** A line that would end in an empty blank, such as the GSTIN of a shop with none, is left out. */
function fill(text: string, shop: ShopSettings): string {
  const blanks = new Map(
    Object.entries({
      name: shop.name,
      legalName: shop.legalName || shop.name,
      address: shop.address,
      phone: shop.phone && formatPhone(shop.phone),
      email: shop.email,
      gstin: shop.gstin ?? '',
      grievanceOfficer: shop.grievanceOfficer,
      deposit: formatRupees(shop.depositPaise),
      deliveryFee: formatRupees(shop.deliveryFeePaise),
      freeDeliveryFrom: formatRupees(shop.freeDeliveryFromPaise),
    }),
  );
  return text
    .split(/\r?\n/)
    .filter((line) => blanks.get(/\{(\w+)\}$/.exec(line)?.[1] ?? '') !== '')
    .join('\n')
    .replace(/\{(\w+)\}/g, (whole, name: string) => blanks.get(name) ?? whole);
}

export function servePolicyPages(pages: FastifyInstance, shop: Shop): void {
  for (const name of policyNames) {
    pages.get(pagePaths.policy(name), async (request, reply) => {
      const { t } = readerOf(request);
      const title = t(`pages.policies.${name}`);
      const text = fill((await policyOf(shop.db, name)).text, await shopSettings.read(shop.db));
      const blocks = text.split(/^(#.*)$|\n\n/m).filter((block) => block?.trim());
      return sendShopPage(shop, reply, {
        title,
        isNarrow: true,
        body: (
          <>
            <h1>{title}</h1>
            <div lang="en">
              {blocks.map((block) =>
                block.startsWith('#') ? <h2>{block.replace(/^#+/, '')}</h2> : <p>{block.trim()}</p>,
              )}
            </div>
          </>
        ),
      });
    });
  }
}

export const policyHandlers: Handlers<typeof policyRoutes> = {
  'GET /shop/policies': async ({ db }) =>
    wholeList(await Promise.all(policyNames.map((name) => policyOf(db, name)))),
  async 'POST /shop/policies'({ write, body }) {
    await write(async (tx) => {
      await ownWording(body.name).write(tx, body.text);
      tx.changed('shop', { desk: true });
    });
    return done;
  },
};
