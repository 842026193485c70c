import type { OfferRead } from '../api/generated/endpoints';
import type { LatLng } from '../platform/mapTypes';
import { getDistanceMeters } from './distance';
import { formatNumber } from './formatNumber';

export interface NearbyOffer extends OfferRead {
  /** Null without a position. */
  distanceM: number | null;
}

/** Puts sold-out offers last, and sorts by distance and then by cost. */
export function sortOffers(offers: OfferRead[], position: LatLng | null): NearbyOffer[] {
  return offers
    .map((offer) => ({
      ...offer,
      distanceM: position && getDistanceMeters(position, offer.partner),
    }))
    .sort(
      (first, second) =>
        Number(first.stock === 0) - Number(second.stock === 0) ||
        (first.distanceM ?? 0) - (second.distanceM ?? 0) ||
        first.costPoints - second.costPoints,
    );
}

/** Returns the label of the disabled Redeem button, or null when `offer` can be redeemed. */
export function getUnavailableReason(offer: OfferRead, balance: number): string | null {
  if (offer.stock === 0) return 'Sold out';
  const missingPoints = offer.costPoints - balance;
  return missingPoints > 0 ? `${formatNumber(missingPoints)} more to go` : null;
}
