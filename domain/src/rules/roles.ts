export const roles = ['shopper', 'stylist', 'operator'] as const;
export type Role = (typeof roles)[number];

export const staffRoles = ['stylist', 'operator'] as const;

export function firstName(name: string): string {
  return name.split(' ', 1).join('');
}
