import type { MeasurementField } from '../../../domain/measurements';

export const MEASUREMENT_TEXT: Record<MeasurementField, { label: string; hint: string }> = {
  chest: { label: 'Chest', hint: 'Round the fullest part' },
  waist: { label: 'Waist', hint: 'Round, at the navel' },
  hips: { label: 'Hips', hint: 'Round the widest part' },
  shoulder: { label: 'Shoulder', hint: 'Tip to tip, at the back' },
  sleeve: { label: 'Sleeve', hint: 'Shoulder tip to wrist' },
  armhole: { label: 'Armhole', hint: 'Round the arm’s joint' },
  neck: { label: 'Neck', hint: 'Where the collar sits' },
  shirtLength: { label: 'Shirt length', hint: 'Shoulder down to hem' },
  trouserLength: { label: 'Trouser length', hint: 'Waist down to ankle' },
  inseam: { label: 'Inseam', hint: 'Inside leg to ankle' },
  thigh: { label: 'Thigh', hint: 'Round the upper leg' },
  bottomOpening: { label: 'Bottom opening', hint: 'Round the ankle hem' },
};
