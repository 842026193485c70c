from enum import StrEnum, auto


class ErrorCode(StrEnum):
    """Machine-readable cause of an error. The app maps each code to the user's wording."""

    INVALID_INPUT = auto()
    UNAUTHORIZED = auto()
    FORBIDDEN = auto()
    NOT_FOUND = auto()
    ID_CONFLICT = auto()
    PAYLOAD_TOO_LARGE = auto()
    RATE_LIMITED = auto()
    INTERNAL_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()

    # Accounts
    INVALID_EMAIL = auto()
    INVALID_PHONE = auto()
    SMS_UNAVAILABLE = auto()
    SIGN_IN_CODE_INCORRECT = auto()
    SIGN_IN_CODE_EXPIRED = auto()
    SIGN_IN_CODE_LOCKED = auto()
    ACCOUNT_SUSPENDED = auto()
    ACCOUNT_DELETED = auto()
    DISPLAY_NAME_IS_IDENTIFIER = auto()

    # Campaigns and locations
    CAMPAIGN_ENDED = auto()
    OUTSIDE_REGION = auto()

    # Media
    PHOTO_UNREADABLE = auto()
    PHOTO_TRUNCATED = auto()
    PHOTO_TOO_MANY_PIXELS = auto()
    PHOTO_NOT_FOUND = auto()

    # Contributions
    AMOUNT_REQUIRED = auto()
    PHOTO_REQUIRED = auto()

    # Routes
    ROUTE_TOO_SHORT = auto()

    # Reports
    REPORT_CLAIMED = auto()
    REPORT_CLEANED = auto()
    REPORT_EXPIRED = auto()
    CLAIM_LIMIT_REACHED = auto()

    # Groups
    ORGANIZER_REQUIRED = auto()
    MEMBERSHIP_REQUIRED = auto()
    LAST_ORGANIZER = auto()
    GROUP_CREATOR_PROTECTED = auto()
    GROUP_CLOSED = auto()
    GROUP_HAS_MEMBERS = auto()
    GROUP_NAME_TAKEN = auto()
    GROUP_LIMIT_REACHED = auto()
    JOIN_REQUEST_NOT_FOUND = auto()
    MEMBER_NOT_FOUND = auto()

    # Events
    EVENT_CANCELLED = auto()
    EVENT_ENDED = auto()
    EVENT_IN_PAST = auto()
    EVENT_DATE_LOCKED = auto()
    EVENT_FULL = auto()

    # Attendance
    CHECK_IN_TOO_EARLY = auto()
    CHECK_IN_TOO_FAR = auto()
    CHECK_IN_POOR_ACCURACY = auto()
    CHECK_IN_CODE_INCORRECT = auto()
    CHECK_IN_CODE_LOCKED = auto()
    ALREADY_CHECKED_IN = auto()
    ROSTER_CLOSED = auto()

    # Rewards
    REWARDS_DISABLED = auto()
    INSUFFICIENT_POINTS = auto()
    OFFER_SOLD_OUT = auto()
    OFFER_EXPIRED = auto()
    OFFER_COST_CHANGED = auto()
    STAFF_REQUIRED = auto()
    REDEMPTION_CODE_UNKNOWN = auto()
    REDEMPTION_LOOKUP_LOCKED = auto()
    REDEMPTION_USED = auto()
    REDEMPTION_EXPIRED = auto()
