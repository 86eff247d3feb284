/** What the server can read. An iPhone's HEIC is not among them. */
export const photoTypes = ['image/jpeg', 'image/png', 'image/webp'];
