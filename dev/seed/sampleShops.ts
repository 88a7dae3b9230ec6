export type City = 'Lahore' | 'Karachi' | 'Islamabad';
export type Speciality = 'bridal' | 'menswear' | 'womenswear' | 'kids' | 'designer';

/** The areas are real and the shops are invented. */
export type SampleShop = [
  name: string,
  speciality: Speciality,
  area: string,
  lat: number,
  lng: number,
];

/** The shop test login owns this one. */
export const TEST_LOGIN_SHOP: SampleShop = ['Zardozi House', 'bridal', 'Shadman', 31.5384, 74.3302];

export const PENDING_SHOPS: SampleShop[] = [
  ['Nayi Kainchi', 'menswear', 'Baghbanpura', 31.5795, 74.3721],
  ['Motia Studio', 'designer', 'Nazimabad', 24.9141, 67.0312],
  ['Pehla Tanka', 'womenswear', 'G-11 Markaz', 33.6689, 72.9987],
];

export const VERIFIED_SHOPS: Record<City, SampleShop[]> = {
  Lahore: [
    ['Neel Tailors', 'menswear', 'Garhi Shahu', 31.5612, 74.3489],
    ['Gulabi Boutique', 'womenswear', 'Dharampura', 31.5528, 74.3581],
    ['Chhota Kurta', 'kids', 'Davis Road', 31.5569, 74.3382],
    ['Kaj Button', 'menswear', 'Upper Mall', 31.5452, 74.3521],
    ['Sui Dhaga Ghar', 'womenswear', 'Mughalpura', 31.5661, 74.3778],
    ['Gota Kinari', 'bridal', 'Anarkali', 31.5701, 74.3102],
    ['استاد رفیق درزی', 'menswear', 'Rang Mahal', 31.5822, 74.3179],
    ['Malmal Room', 'designer', 'Main Market, Gulberg', 31.5246, 74.3468],
    ['Resham Studio', 'bridal', 'Liberty Market', 31.5107, 74.3441],
    ['Pakka Tanka', 'menswear', 'Ichhra', 31.5311, 74.3184],
    ['Basta Uniforms', 'kids', 'Mozang', 31.5539, 74.3151],
    ['Chunri Corner', 'womenswear', 'Samanabad', 31.5356, 74.2991],
    ['Achkan and Sons', 'menswear', 'Saddar, Cantt', 31.5441, 74.3859],
    ['Phulkari Atelier', 'designer', 'Model Town', 31.4843, 74.3262],
    ['Dopatta Gali Stitchers', 'womenswear', 'Garden Town', 31.5031, 74.3248],
    ['Naap Tol', 'menswear', 'Allama Iqbal Town', 31.5112, 74.2881],
    ['Surkh Jora', 'bridal', 'DHA Phase 3', 31.4751, 74.3762],
    ['Titli Frocks', 'kids', 'Johar Town', 31.4697, 74.2728],
    ['Ravi Cloth Works', 'menswear', 'Shahdara', 31.6211, 74.2824],
  ],
  Karachi: [
    ['Bandar Road Darzi', 'menswear', 'M. A. Jinnah Road', 24.8584, 67.0121],
    ['Ajrak Lane', 'designer', 'Burns Road', 24.8561, 67.0168],
    ['Seedhi Silai', 'womenswear', 'Ranchore Line', 24.8672, 67.0139],
    ['Collar and Cuff Works', 'menswear', 'Saddar', 24.8556, 67.0291],
    ['Moti Tanka', 'bridal', 'Kharadar', 24.8531, 66.9958],
    ['Nanhe Nawab', 'kids', 'Garden', 24.8771, 67.0248],
    ['Sahil Stitch', 'womenswear', 'Soldier Bazaar', 24.8752, 67.0339],
    ['بی بی سلائی گھر', 'womenswear', 'Lyari', 24.8719, 66.9951],
    ['Kamdani Court', 'bridal', 'Tariq Road', 24.8724, 67.0601],
    ['Samandar Linen', 'designer', 'Clifton', 24.8183, 67.0321],
    ['Teen Button', 'menswear', 'Zamzama', 24.8161, 67.0412],
    ['Sheesha Kaam', 'bridal', 'Bahadurabad', 24.8823, 67.0672],
    ['Ghanti Uniforms', 'kids', 'Liaquatabad', 24.9061, 67.0441],
    ['Rilli Rang', 'designer', 'PECHS', 24.8661, 67.0689],
    ['Lawn Ghar', 'womenswear', 'Hyderi Market', 24.9371, 67.0421],
    ['Master Feeta', 'menswear', 'Gulshan-e-Iqbal', 24.9207, 67.0882],
    ['Chand Raat Tailors', 'menswear', 'Karimabad', 24.9191, 67.0549],
    ['Gharara Gallery', 'bridal', 'DHA Phase 6', 24.7981, 67.0641],
    ['Jhalar', 'womenswear', 'Gulistan-e-Johar', 24.9124, 67.1251],
    ['Rafu Point', 'menswear', 'Korangi', 24.8371, 67.1209],
  ],
  Islamabad: [
    ['Margalla Needle', 'menswear', 'F-7 Markaz', 33.7205, 73.0561],
    ['Chinar Thread', 'designer', 'E-7', 33.7268, 73.0479],
    ['Kachnar Boutique', 'womenswear', 'F-8 Markaz', 33.7121, 73.0392],
    ['Tilla Taar', 'bridal', 'Jinnah Super', 33.7213, 73.0588],
    ['Waskat Wala', 'menswear', 'Blue Area', 33.7104, 73.0591],
    ['Gudiya Ghar', 'kids', 'G-8 Markaz', 33.6981, 73.0489],
    ['Pashmina Loom', 'designer', 'Super Market, F-6', 33.7294, 73.0761],
    ['Do Ghante Alterations', 'menswear', 'Aabpara', 33.7079, 73.0881],
    ['Sitara Silai', 'womenswear', 'Sitara Market, G-7', 33.7049, 73.0682],
    ['پوٹھوہار ٹیلرز', 'menswear', 'Karachi Company, G-9', 33.6897, 73.0312],
    ['Mehndi Raat', 'bridal', 'F-10 Markaz', 33.6951, 73.0131],
    ['Amaltas', 'womenswear', 'F-11 Markaz', 33.6841, 72.9881],
    ['Blazer Bench', 'kids', 'G-10 Markaz', 33.6761, 73.0152],
    ['Dabka Darbar', 'bridal', 'I-8 Markaz', 33.6679, 73.0749],
    ['Khaddar Kot', 'menswear', 'Melody Market', 33.7151, 73.0842],
    ['Sumbal Seams', 'womenswear', 'E-11', 33.6991, 72.9741],
    ['Rawal Kurta Company', 'menswear', 'Satellite Town', 33.6361, 73.0701],
    ['Jamawar Jharoka', 'designer', 'Bani Gala', 33.7121, 73.1531],
    ['Chutki Kids', 'kids', 'I-10 Markaz', 33.6471, 73.0381],
    ['Peshwas Place', 'bridal', 'Moti Bazaar', 33.6171, 73.0581],
  ],
};
