import { routes } from '@home-saree/domain/contract';
import { household } from '../household';
import { send, wireOf } from '../send';
import { deskRules } from './desk';
import { allow, bare, everyRole, on } from './rule';
import { shopperAndStylistRules } from './shoppers-and-stylists';
import { publicRules } from './without-token';

/** Anyone who tries the demo may see its visits' times and move its clock. The other samples need a still clock. */
const demoRules = [
  ...allow(
    everyRole,
    { 'GET /demo/visits': bare, 'POST /demo/checks': bare, 'POST /demo/visits/:id/clock': on('visit') },
    { isOpenDemo: true },
  ),
  ...allow(['operator'], {
    'POST /demo/clock': async ({ shop }) => ({
      as: await shop.signIn('9000000001'),
      body: { now: new Date(await shop.now()).toISOString() },
    }),
  }),
];

const changesOrRead = [...shopperAndStylistRules, ...deskRules, ...publicRules];
const isRead = ({ key }) => key.startsWith('GET');

/** One for each route that the server has. Reads come after writes, so that they meet whatever those stored. */
export const rules = [
  ...changesOrRead.filter((rule) => !isRead(rule)),
  ...changesOrRead.filter(isRead),
  ...demoRules,
].map(({ schemas, ...rule }) => {
  const { query, body } = routes[rule.key] ?? {};
  return { ...rule, isInTable: rule.key in routes, schemas: schemas ?? { query, body } };
});

export const ruleFor = (key: string) => rules.find((rule) => rule.key === key);

export const rolesOf = ({ access }) => (access === 'public' ? [undefined] : access);

/** A request that would succeed, on the rows of a new household. `ask` sends it, or a changed copy. */
export async function sampleOf(shop, rule, role = rolesOf(rule)[0]) {
  const home = household(shop, role === 'operator' ? role : 'stylist');
  const { as, ...request } = await rule.sample(home, role);
  const callers = { shopper: home.her, stylist: home.stylist, operator: shop.operator };
  const token = (as ?? (await callers[role]?.()))?.token;
  const ask = (changed = request, asker = token) => send(shop, wireOf(rule.key, changed, asker));
  return { home, request, token, ask };
}
