from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, SQLColumnExpression, func

MAX_RETRY_DELAY = timedelta(minutes=10)


def get_next_retry_time(created_at: SQLColumnExpression[datetime]) -> ColumnElement[datetime]:
    """Delay a retry by half the age of the work, so that an outage does not fill the queue."""
    half_age = (func.now() - created_at).self_group().op("/", precedence=8)(2)
    return func.now() + func.least(half_age, MAX_RETRY_DELAY)
