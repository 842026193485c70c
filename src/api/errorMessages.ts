import { getErrorCode, type ClientErrorCode } from './apiError';
import type { ErrorCode } from './generated/endpoints';

const FALLBACK_MESSAGE = 'Something went wrong. Please try again.';
const UNREACHABLE_MESSAGE = "Can't reach Stoopsweep. Check your connection and try again.";

const ERROR_MESSAGES: Record<string, string | undefined> = {
  network_error: UNREACHABLE_MESSAGE,
  invalid_response: UNREACHABLE_MESSAGE,
  timeout: 'This is taking too long. Check your connection and try again.',

  invalid_input: "Something you entered wasn't accepted. Check it and try again.",
  unauthorized: 'Please sign in again.',
  forbidden: "You don't have permission to do that.",
  not_found: 'This is no longer available.',
  id_conflict: "This couldn't be saved. Discard it and enter it again.",
  payload_too_large: 'This is too large to send.',
  rate_limited: 'Too many tries. Wait a while and try again.',
  internal_error: 'Something went wrong on our side. Please try again.',
  service_unavailable: 'Stoopsweep is unavailable right now. Try again in a few minutes.',

  // Accounts
  invalid_email: 'Enter an email address like name@example.org.',
  invalid_phone: 'Enter a mobile number with its area code.',
  sms_unavailable: "We can't send text messages right now. Use your email instead.",
  sign_in_code_incorrect: "That code isn't right. Check it and try again.",
  sign_in_code_expired: 'That code has expired. Send a new one.',
  sign_in_code_locked: 'Too many wrong tries. Send a new code.',
  account_suspended: 'This account is suspended for breaking the community rules.',
  account_deleted: 'This account was deleted.',
  display_name_is_identifier: "Everyone sees this name, so don't use an email or phone number.",

  // Campaigns and locations
  campaign_ended: 'This campaign has ended.',
  outside_region: "Outside this campaign's area",

  // Media
  photo_missing: 'A photo is no longer on this phone. Remove it or add another.',
  photo_not_found: 'A photo is no longer available. Remove it or add another.',
  photo_unreadable: "A photo couldn't be read. Remove it or add another.",
  photo_truncated: 'A photo is damaged. Remove it or add another.',
  photo_too_many_pixels: 'A photo is too large. Remove it or add another.',

  // Contributions
  amount_required: 'Add at least one bag or a weight.',
  photo_required: 'Add a photo of your cleanup.',

  // Routes
  route_too_short: 'A route needs at least 330 ft of walking.',

  // Reports
  report_claimed: 'Someone else has claimed this report.',
  report_cleaned: 'This report is already cleaned up.',
  report_expired: 'This report has expired.',
  claim_limit_reached: 'You can hold 5 claims at a time. Clean up or release one first.',

  // Groups
  organizer_required: "Only the group's organizers can do that.",
  membership_required: "This is for the group's members only.",
  last_organizer: 'Make another member an organizer first.',
  group_creator_protected: "The group's founder can't be removed by another organizer.",
  group_closed: 'This group has closed.',
  group_has_members: 'Someone has joined this group. Make them an organizer, then leave.',
  group_name_taken: 'A group in this area already has that name.',
  group_limit_reached: 'You can be in up to 50 groups. Leave one first.',
  join_request_not_found: 'This request was already answered or withdrawn.',
  member_not_found: 'This person is no longer in the group.',

  // Events
  event_cancelled: 'This event was cancelled.',
  event_ended: 'This event has ended.',
  event_in_past: 'That time has already passed. Choose a later one.',
  event_date_locked: "People have already checked in, so the date can't change.",
  event_full: "There isn't room for that many guests.",

  // Attendance
  check_in_too_early: "It's too early. Check-in opens 30 minutes before the start.",
  check_in_too_far: "You're too far from the meeting point.",
  check_in_poor_accuracy: "Your location isn't precise enough. Ask an organizer for the code.",
  check_in_code_incorrect: "That code isn't right. Check it with an organizer.",
  check_in_code_locked: 'Too many tries this hour. Ask an organizer to check you in.',
  already_checked_in: "You're already checked in.",
  roster_closed: 'The roster closed 24 hours after the event ended.',

  // Rewards
  rewards_disabled: "Rewards aren't available in this campaign right now.",
  insufficient_points: "You don't have enough points for this offer.",
  offer_sold_out: 'This offer just sold out. No points were spent.',
  offer_expired: 'This offer has ended. No points were spent.',
  offer_cost_changed: 'The cost just changed. Check it and confirm again.',
  staff_required: "Only a partner's staff can check codes.",
  redemption_code_unknown: "Unknown code. Check each character, and that it's for your business.",
  redemption_lookup_locked: 'Too many tries. Wait a minute, then check the code again.',
} satisfies Partial<Record<ErrorCode | ClientErrorCode, string>>;

export function getMessageForCode(code: string | null): string {
  return (code && ERROR_MESSAGES[code]) || FALLBACK_MESSAGE;
}

/** Returns the user's wording for any error. The server's own `message` is never shown. */
export function getErrorMessage(error: unknown): string {
  return getMessageForCode(getErrorCode(error));
}
