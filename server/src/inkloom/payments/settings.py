from pydantic_settings import BaseSettings


class PaymentSettings(BaseSettings):
    payment_timeout_seconds: float = 15
