"""Production entry point: `uvicorn inkloom.production:api`, `celery -A inkloom.production`."""

import logging

from inkloom.app import create_app
from inkloom.settings import Settings
from inkloom.worker import create_worker

logging.basicConfig(level=logging.INFO, format="%(asctime)s %(levelname)s %(name)s %(message)s")

settings = Settings()
payment_gateway = settings.payment_gateway() if settings.payment_gateway else None

api = create_app(settings, payment_gateway)
celery = create_worker(settings, payment_gateway)
