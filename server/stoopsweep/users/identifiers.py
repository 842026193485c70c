"""Sign-in identifiers: e-mail addresses and phone numbers."""

import re

import phonenumbers
from email_validator import EmailNotValidError, validate_email

from stoopsweep.core.error_codes import ErrorCode
from stoopsweep.core.errors import InvalidInputError
from stoopsweep.core.typed_text import normalize_typed_text

DEFAULT_PHONE_REGION = "US"
EMAIL_PATTERN = re.compile(r"\S+@\S+\.\w{2,}")


def is_email(identifier: str) -> bool:
    return "@" in identifier


def normalize_identifier(identifier: str) -> str:
    """Return a lower-case e-mail address or an E.164 number."""
    identifier = re.sub(r"^(mailto|tel):", "", normalize_typed_text(identifier), flags=re.IGNORECASE)
    if is_email(identifier) or any(character.isalpha() for character in identifier):
        return _normalize_email(identifier)
    return _normalize_phone_number(identifier)


def contains_identifier(text: str) -> bool:
    phone_matcher = phonenumbers.PhoneNumberMatcher(text, DEFAULT_PHONE_REGION)
    return EMAIL_PATTERN.search(text) is not None or phone_matcher.has_next()


def _normalize_email(email: str) -> str:
    try:
        return validate_email(email, check_deliverability=False, allow_display_name=True).normalized.lower()
    except EmailNotValidError as error:
        raise InvalidInputError(str(error), field="identifier", code=ErrorCode.INVALID_EMAIL) from error


def _normalize_phone_number(text: str) -> str:
    invalid_phone_error = InvalidInputError(
        "identifier is not a complete phone number", field="identifier", code=ErrorCode.INVALID_PHONE
    )
    try:
        number = phonenumbers.parse(text, DEFAULT_PHONE_REGION)
    except phonenumbers.NumberParseException as error:
        raise invalid_phone_error from error
    if phonenumbers.is_possible_number_with_reason(number) != phonenumbers.ValidationResult.IS_POSSIBLE:
        raise invalid_phone_error
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
