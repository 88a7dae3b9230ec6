import { createWeeklyHours, type WeeklyHours } from '../../domain/hours';
import type { Category, ShopProfile, Stars } from '../../domain/shops';
import type { Speciality } from './sampleShops';

export const CUSTOMER_NAMES = `Sana Hamza Iqra Bilal Ayesha Usman Hira Danish Zainab Fahad Mariam
  Saad Nimra Talha Komal Junaid Rabia Owais Anum Shahzeb`.split(/\s+/);

export const SPECIALITY_PROFILES: Record<
  Speciality,
  Pick<ShopProfile, 'type' | 'categories' | 'description'>
> = {
  bridal: {
    type: 'boutique',
    categories: ['bridal_formal', 'embroidery_designer'],
    description:
      'Bridal and formal wear, with zardozi, dabka and gota worked by hand in our own workshop. Bring a picture or choose from our samples.',
  },
  menswear: {
    type: 'tailor',
    categories: ['mens_suits_kurta_shalwar', 'alterations_repairs'],
    description:
      'Shalwar kameez, waistcoats and suits, cut by the same master for over twenty years. Most alterations are ready the next day.',
  },
  womenswear: {
    type: 'tailor',
    categories: ['womens_dresses_lawn', 'alterations_repairs'],
    description:
      'Lawn and winter suits stitched to match the catalogue, with piping, lace and buttons. A lady takes all measurements.',
  },
  kids: {
    type: 'tailor',
    categories: ['kids_uniforms'],
    description:
      'School uniforms and Eid clothes for children, with room in the seams to let out next year.',
  },
  designer: {
    type: 'boutique',
    categories: ['boutique_custom', 'womens_dresses_lawn', 'embroidery_designer'],
    description:
      'A small studio for one-off pieces in hand-loomed and block-printed cloth. We sketch with you before we cut.',
  },
};

export const GARMENTS: Record<Category, { descriptions: string[]; typicalPkr: number }> = {
  bridal_formal: {
    descriptions: ['Maroon silk kameez', 'Cream sherwani', 'Mehndi gharara', 'Walima maxi'],
    typicalPkr: 18_000,
  },
  mens_suits_kurta_shalwar: {
    descriptions: ['White cotton shalwar kameez', 'Charcoal waistcoat', 'Eid kurta'],
    typicalPkr: 2400,
  },
  womens_dresses_lawn: {
    descriptions: ['Three-piece lawn suit', 'Khaddar shirt and trousers', 'Angrakha frock'],
    typicalPkr: 2800,
  },
  kids_uniforms: { descriptions: ['Two school shirts', 'Eid frock, age six'], typicalPkr: 1500 },
  alterations_repairs: {
    descriptions: ['Shorten two trousers', 'Replace a coat lining'],
    typicalPkr: 600,
  },
  boutique_custom: { descriptions: ['Block-printed kaftan', 'Raw silk jacket'], typicalPkr: 8500 },
  embroidery_designer: {
    descriptions: ['Chiffon dupatta border', 'Mirror-work frock', 'Tilla neckline'],
    typicalPkr: 7000,
  },
};

export const REVIEW_TEXTS: Record<Stars, string[]> = {
  5: [
    'Ready two days early, and it fitted at the first try.',
    'Neat finishing inside and out. They matched my picture exactly.',
    'بہت صاف سلائی اور وقت پر کام۔ دوبارہ ضرور آؤں گی۔',
    'Fitting bilkul perfect thi. They sent a photo at every stage.',
    'Took my order in the wedding rush and still kept the date.',
    'They returned the leftover cloth, folded. That says everything.',
  ],
  4: [
    'Good stitching and a fair price. The sleeves needed one small fix.',
    'Careful work, though the shop gets crowded in the evening.',
    'کام اچھا ہے، بس ایک دن دیر سے ملا۔',
  ],
  3: [
    'The fit is fine, but it came three days late.',
    'Decent work. The buttons were not the ones I chose.',
  ],
  2: ['Too tight at the shoulders, and I had to go back twice.'],
  1: ['It was not ready for the day I needed it.'],
};

const FRIDAY_PRAYERS = { from: '13:00', to: '14:30' };

export const OPENING_HOURS: WeeklyHours[] = [
  {
    ...createWeeklyHours({ open: '11:00', close: '22:00' }),
    5: { open: '11:00', close: '22:00', break: FRIDAY_PRAYERS },
  },
  { ...createWeeklyHours({ open: '10:00', close: '20:00' }), 0: null },
  { ...createWeeklyHours({ open: '14:00', close: '02:00' }), 0: null },
  { ...createWeeklyHours({ open: '09:00', close: '18:00' }), 5: null },
  createWeeklyHours({ open: '12:00', close: '00:00' }),
];
