export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const link = (page, name) => page.getByRole('link', { name, exact: true });
export const radio = (page, name) => page.getByRole('radio', { name });
export const heading = (page, name) => page.getByRole('heading', { name });
export const field = (page, name) => page.getByRole('textbox', { name, exact: true });
export const group = (page, name) => page.getByRole('group', { name, exact: true });
