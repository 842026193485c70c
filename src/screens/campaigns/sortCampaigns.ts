import type { CampaignRead } from '../../api/generated/endpoints';
import type { LatLng } from '../../platform/mapTypes';
import { getDistanceMeters } from '../../utils/distance';

interface CampaignWithDistance {
  campaign: CampaignRead;
  distanceM: number | null;
}

function getDistanceToRegion({ region }: CampaignRead, position: LatLng): number {
  return getDistanceMeters(position, {
    lat: Math.min(Math.max(position.lat, region.south), region.north),
    lng: Math.min(Math.max(position.lng, region.west), region.east),
  });
}

/** Sorts by the distance to each region's nearest edge, then by name. */
export function sortCampaigns(
  campaigns: CampaignRead[],
  position: LatLng | null,
): CampaignWithDistance[] {
  return campaigns
    .map((campaign) => ({
      campaign,
      distanceM: position && getDistanceToRegion(campaign, position),
    }))
    .sort(
      (first, second) =>
        (first.distanceM ?? 0) - (second.distanceM ?? 0) ||
        first.campaign.name.localeCompare(second.campaign.name),
    );
}
