import { z } from 'zod';
import { searchTextSchema } from './searchText';
import { VERIFICATIONS, type Shop, type ShopProfile, type Verification } from './shops';
import { optionalNoteSchema, reasonSchema } from './text';
import { pageQuerySchema, versionSchema } from './wire';

/** The profile fields that a verifier approves. The others apply at once. */
export type ReviewedProfile = Omit<ShopProfile, 'hours' | 'bookedUntil'>;

export interface ShopState extends ShopProfile {
  verification: Verification;
  /** Why the shop, or a verified shop's last change, was rejected or revoked. */
  rejectReason: string | null;
  /** A verified shop's unapproved edit. The top-level fields stay as last approved. */
  pendingChange: ReviewedProfile | null;
}

/** A shop as its owner and the verifiers see it. */
export interface ManagedShop extends Shop, ShopState {
  version: number;
  /** When it entered the verifier's queue; null while it is not in the queue. */
  submittedAt: string | null;
}

export const verifierShopsQuerySchema = pageQuerySchema.extend({
  /** `pending` is the queue: new shops and verified shops with a pending change. */
  status: z.enum(VERIFICATIONS).default('pending'),
  q: searchTextSchema.optional(),
});
export type VerifierShopsQuery = z.input<typeof verifierShopsQuerySchema>;

export const shopDecisionSchema = z.discriminatedUnion(
  'decision',
  [
    z.object({ decision: z.literal('approve'), version: versionSchema }),
    z.object({ decision: z.literal('reject'), version: versionSchema, reason: reasonSchema }),
    z.object({
      decision: z.literal('revoke'),
      version: versionSchema,
      reason: optionalNoteSchema.transform((reason) => reason ?? 'No reason was given.'),
    }),
  ],
  'Choose approve, reject or revoke.',
);
export type ShopDecision = z.output<typeof shopDecisionSchema>;

function getReviewedProfile(profile: ReviewedProfile): ReviewedProfile {
  const { name, type, categories, description, photoUrls } = profile;
  const { lat, lng, areaLabel, displayPhone } = profile;
  return { name, type, categories, description, photoUrls, lat, lng, areaLabel, displayPhone };
}

export function getChangedFields(
  approved: ReviewedProfile,
  edited: ReviewedProfile,
): (keyof ReviewedProfile)[] {
  const fields = Object.keys(getReviewedProfile(edited)) as (keyof ReviewedProfile)[];
  const serializeField = (profile: ReviewedProfile, field: keyof ReviewedProfile): string =>
    JSON.stringify(field === 'categories' ? [...profile.categories].sort() : profile[field]);
  return fields.filter(
    (field) => serializeField(approved, field) !== serializeField(edited, field),
  );
}

/** Returns the shop's state after its owner saves `profile`. */
export function submitProfile(current: ShopState | null, profile: ShopProfile): ShopState {
  if (current?.verification !== 'verified') {
    return { ...profile, verification: 'pending', rejectReason: null, pendingChange: null };
  }
  const listed: ShopProfile = {
    ...getReviewedProfile(current),
    hours: profile.hours,
    bookedUntil: profile.bookedUntil,
    photoUrls: current.photoUrls.filter((url) => profile.photoUrls.includes(url)),
    displayPhone: profile.displayPhone === null ? null : current.displayPhone,
  };
  const needsReview = getChangedFields(listed, profile).length > 0;
  return {
    ...listed,
    verification: 'verified',
    rejectReason: null,
    pendingChange: needsReview ? getReviewedProfile(profile) : null,
  };
}

/** What the owner last submitted, including a change that awaits approval. */
export function getSubmittedProfile(shop: ShopState): ShopProfile {
  return { ...shop, ...shop.pendingChange };
}

export function isAwaitingReview(shop: ShopState): boolean {
  return shop.verification === 'pending' || shop.pendingChange !== null;
}

export function getAllowedDecisions(shop: ShopState): ShopDecision['decision'][] {
  return [
    ...(isAwaitingReview(shop) ? (['approve', 'reject'] as const) : []),
    ...(shop.verification === 'verified' ? (['revoke'] as const) : []),
  ];
}

export function applyDecision(shop: ShopState, input: ShopDecision): ShopState {
  const decided = { ...shop, pendingChange: null };
  switch (input.decision) {
    case 'approve':
      return { ...decided, ...shop.pendingChange, verification: 'verified', rejectReason: null };
    case 'reject': {
      const verification = shop.pendingChange ? 'verified' : 'rejected';
      return { ...decided, verification, rejectReason: input.reason };
    }
    case 'revoke':
      return { ...decided, verification: 'revoked', rejectReason: input.reason };
  }
}
