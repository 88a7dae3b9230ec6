import type { OrderStatus } from '../../../domain/orderMoves';
import type { Tone } from '../../utils/theme';
import type { IconName } from '../Icon';

export const STATUS_ICONS: Record<OrderStatus, IconName> = {
  requested: 'paper-plane',
  quoted: 'pricetag',
  accepted: 'thumbs-up',
  fabric_selection: 'layers',
  cutting: 'cut',
  stitching: 'shirt',
  fitting: 'body',
  ready: 'bag-check',
  delivered: 'checkmark-circle',
  cancelled: 'close-circle',
  declined: 'remove-circle',
};

export const STATUS_TONES: Record<OrderStatus, Tone> = {
  requested: 'clay',
  quoted: 'caution',
  accepted: 'brand',
  fabric_selection: 'brand',
  cutting: 'brand',
  stitching: 'brand',
  fitting: 'brand',
  ready: 'good',
  delivered: 'good',
  cancelled: 'critical',
  declined: 'critical',
};
