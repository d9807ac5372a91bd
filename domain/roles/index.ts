export const ROLES = ['publisher', 'auxiliary_pioneer', 'regular_pioneer', 'special_pioneer'] as const;
export type Role = (typeof ROLES)[number];

/** Regular and special pioneers may log credit, and their hours belong to a service year. */
export function isFullTimeRole(role: Role): boolean {
  return role === 'regular_pioneer' || role === 'special_pioneer';
}
