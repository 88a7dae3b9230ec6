/** The product's rules, written independently of the table in domain/. Sorted. */
export function listExpectedMoves(category) {
  return [
    'shop: requested > quoted',
    'shop: requested > declined',
    'shop: quoted > quoted',
    'customer: quoted > accepted',
    'customer: requested > cancelled',
    'customer: quoted > cancelled',
    'shop: accepted > fabric_selection',
    'shop: fabric_selection > cutting',
    'shop: cutting > stitching',
    'shop: stitching > fitting',
    'shop: fitting > ready',
    'shop: ready > delivered',
    ...(category === 'alterations_repairs' ? ['shop: stitching > ready'] : []),
  ].sort();
}
