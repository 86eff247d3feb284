export const everyRole = ['shopper', 'stylist', 'operator'];
export const staff = ['stylist', 'operator'];

/**
 * Says who may call these routes, and gives each a sample: a request that must succeed, on a household's real rows.
 * A sample is `(home, role) => ({ params, query, body, form, file })`. It fills every field that takes an id.
 */
export const allow = (access: 'public' | string[], samples: Record<string, unknown>, more = {}) =>
  Object.entries(samples).map(([key, sample]) => ({ key, access, sample, ...more }));

/** For a route that needs no input. */
export const bare = () => ({});

/** For a route whose path names one of the household's rows. */
export const on = (row: string, body?) => async (home) => ({
  params: { id: (await home[row]()).id },
  body: typeof body === 'function' ? await body(home) : body,
});

export const reason = { reason: 'She asked' };
export const paging = { limit: 2, cursor: undefined };
export const theSaree = async ({ saree }) => [(await saree()).id];

export const newAddress = () => ({
  label: 'Amma',
  recipient: 'Radha',
  phone: '9845012345',
  line1: '3, Temple Street',
  city: 'Bengaluru',
  pin: '560038',
  lat: 12.97,
  lng: 77.64,
});
