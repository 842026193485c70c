import type {
  OfferRead,
  PartnerRead,
  RedemptionRead,
  RewardsAccountRead,
} from '../../src/api/generated/endpoints';
import { buildId } from './ids';

export function buildPartner(overrides: Partial<PartnerRead> = {}): PartnerRead {
  return {
    id: buildId(900),
    name: 'Corner Café',
    category: 'cafe',
    address: '250 5th Ave',
    lat: 40.6752,
    lng: -73.9812,
    ...overrides,
  };
}

export function buildOffer(overrides: Partial<OfferRead> = {}): OfferRead {
  return {
    id: buildId(910),
    partner: buildPartner(),
    title: 'Any small coffee',
    description: null,
    costPoints: 150,
    stock: 14,
    expiresAt: '2027-07-01T04:00:00Z',
    ...overrides,
  };
}

export function buildRedemption(overrides: Partial<RedemptionRead> = {}): RedemptionRead {
  return {
    id: buildId(920),
    offerId: buildId(910),
    offerTitle: 'Any small coffee',
    offerDescription: null,
    partner: buildPartner(),
    code: '7KQ4M9XD',
    costPoints: 150,
    status: 'issued',
    issuedAt: '2027-01-13T15:00:00Z',
    expiresAt: '2027-01-13T15:15:00Z',
    usedAt: null,
    serverTime: '2027-01-13T15:00:00Z',
    ...overrides,
  };
}

export function buildRewardsAccount(
  overrides: Partial<RewardsAccountRead> = {},
): RewardsAccountRead {
  return { balance: 200, openRedemptions: [], staffPartners: [], ...overrides };
}
