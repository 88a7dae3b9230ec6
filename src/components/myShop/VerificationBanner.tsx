import type { ComponentProps, ReactElement } from 'react';
import type { ShopState } from '../../../domain/verification';
import { VERIFICATION_LABELS } from '../../utils/labels';
import { Banner } from '../Banner';

type VerificationStatus = Pick<ShopState, 'verification' | 'rejectReason' | 'pendingChange'>;

function describeStatus({
  verification,
  rejectReason,
  pendingChange,
}: VerificationStatus): ComponentProps<typeof Banner> {
  const title = VERIFICATION_LABELS[verification];
  if (rejectReason) {
    return {
      tone: 'critical',
      icon: 'alert-circle-outline',
      title:
        verification === 'verified' ? 'Still verified, but your change was not approved' : title,
      message: rejectReason,
    };
  }
  if (pendingChange) {
    return {
      icon: 'time-outline',
      title: 'Your changes await review',
      message: 'Your shop stays listed as last approved. New hours apply at once.',
    };
  }
  if (verification === 'pending') {
    return {
      icon: 'time-outline',
      title,
      message: 'Customers can find your shop once it is approved. We will let you know.',
    };
  }
  return {
    tone: 'good',
    icon: 'checkmark-circle',
    title,
    message: 'Customers can find and book you.',
  };
}

export function VerificationBanner({ shop }: { shop: VerificationStatus }): ReactElement {
  return <Banner {...describeStatus(shop)} />;
}
