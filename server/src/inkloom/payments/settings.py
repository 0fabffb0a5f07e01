from pydantic import PositiveFloat
from pydantic_settings import BaseSettings


class PaymentSettings(BaseSettings):
    # The limit on each gateway call. Keep it below the app's 30 s request timeout.
    payment_timeout_seconds: PositiveFloat = 15
    # After its timeout and this delay, an attempt that is unknown to the gateway expires.
    payment_expiry_seconds: PositiveFloat = 120
