import type { Weekday } from '../../domain/hours';
import type { Category, ShopType, Verification } from '../../domain/shops';

export const CATEGORY_LABELS: Record<Category, string> = {
  bridal_formal: 'Bridal and formal',
  mens_suits_kurta_shalwar: 'Men’s suits and kurtas',
  womens_dresses_lawn: 'Women’s dresses and lawn',
  kids_uniforms: 'Kids and uniforms',
  alterations_repairs: 'Alterations and repairs',
  boutique_custom: 'Boutique and custom',
  embroidery_designer: 'Embroidery and designer',
};

export const CATEGORY_SHORT_LABELS: Record<Category, string> = {
  bridal_formal: 'Bridal',
  mens_suits_kurta_shalwar: 'Men’s',
  womens_dresses_lawn: 'Women’s',
  kids_uniforms: 'Kids',
  alterations_repairs: 'Alterations',
  boutique_custom: 'Custom',
  embroidery_designer: 'Embroidery',
};

export const SHOP_TYPE_LABELS: Record<ShopType, string> = {
  tailor: 'Tailor',
  boutique: 'Boutique',
};

export const VERIFICATION_LABELS: Record<Verification, string> = {
  pending: 'Awaiting review',
  verified: 'Verified',
  rejected: 'Not approved',
  revoked: 'Badge withdrawn',
};

export const WEEKDAY_LABELS: Record<Weekday, string> = {
  0: 'Sunday',
  1: 'Monday',
  2: 'Tuesday',
  3: 'Wednesday',
  4: 'Thursday',
  5: 'Friday',
  6: 'Saturday',
};
