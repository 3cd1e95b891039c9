from kasklaar.models.adjustment import Adjustment, CorrectionRequest
from kasklaar.models.audit_entry import AuditEntry
from kasklaar.models.auth import Account, AuthSession, RateLimitCounter, SignInCode, SignInLockout
from kasklaar.models.base import Base
from kasklaar.models.business import Business, Member, Shop
from kasklaar.models.cash_movement import CashMovement
from kasklaar.models.expense import Expense
from kasklaar.models.photo import Photo
from kasklaar.models.shift import BanknoteCount, Shift

__all__ = [
    "Account",
    "Adjustment",
    "AuditEntry",
    "AuthSession",
    "BanknoteCount",
    "Base",
    "Business",
    "CashMovement",
    "CorrectionRequest",
    "Expense",
    "Member",
    "Photo",
    "RateLimitCounter",
    "Shift",
    "Shop",
    "SignInCode",
    "SignInLockout",
]
