"""Closed sets of values that tables and API bodies share."""

from enum import StrEnum, auto


class Language(StrEnum):
    NL = auto()
    EN = auto()


class Role(StrEnum):
    OWNER = auto()
    MANAGER = auto()
    EMPLOYEE = auto()


class MemberStatus(StrEnum):
    INVITED = auto()
    ACTIVE = auto()
    DEACTIVATED = auto()


class ShiftStatus(StrEnum):
    OPEN = auto()
    CLOSED = auto()
    FLAGGED = auto()
    REVIEWED = auto()


class AdjustmentType(StrEnum):
    CASH = auto()
    COMMISSION = auto()
    HOURS = auto()


class ReconciliationCause(StrEnum):
    LATE_COUNT = auto()
    LATE_MOVEMENT = auto()
    VOIDED_MOVEMENT = auto()
    EDITED_EXPENSE = auto()
    LATE_COMMISSION = auto()


class MovementType(StrEnum):
    CASH_IN = auto()
    CASH_OUT = auto()
    BANK_DEPOSIT = auto()
    EXPENSE = auto()


class ExpenseCategory(StrEnum):
    RENT = auto()
    UTILITIES = auto()
    SUPPLIES = auto()
    TRANSPORT = auto()
    OTHER = auto()


class CorrectionStatus(StrEnum):
    OPEN = auto()
    APPROVED = auto()
    REJECTED = auto()


class ReviewReason(StrEnum):
    FLAGGED = auto()
    EXPLAINED = auto()
    LATE_COUNT = auto()
    RECONCILED_AFTER_REVIEW = auto()
    FORCE_CLOSED = auto()
    TIME_REPLACED = auto()
    OVERLAPPING = auto()
    ADJUSTED_OUTSIDE_TOLERANCE = auto()
    OPEN_TOO_LONG = auto()
    UNCONFIRMED_MOVEMENT = auto()
    CORRECTION_REQUESTED = auto()


class Entity(StrEnum):
    BUSINESS = auto()
    SHOP = auto()
    MEMBER = auto()
    SHIFT = auto()
    EXPENSE = auto()
    CASH_MOVEMENT = auto()
    CORRECTION_REQUEST = auto()


class AuditAction(StrEnum):
    CREATE = auto()
    UPDATE = auto()
    VOID = auto()
    INVITE = auto()
    LEAVE = auto()
    REVIEW = auto()
    FORCE_CLOSE = auto()
    ADJUST = auto()
    CONFIRM = auto()
    APPROVE = auto()
    REJECT = auto()


class Period(StrEnum):
    DAY = auto()
    WEEK = auto()
    MONTH = auto()
