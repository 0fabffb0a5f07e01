from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from pydantic.alias_generators import to_camel
from starlette.middleware.cors import CORSMiddleware

from inkloom import health
from inkloom.accounts.router import router as accounts_router
from inkloom.app_links.router import router as app_links_router
from inkloom.body_limit import BodyLimitMiddleware
from inkloom.cache_control import NoStoreMiddleware
from inkloom.catalogue.router import router as catalogue_router
from inkloom.designs.router import router as designs_router
from inkloom.error_handler import register_error_handler
from inkloom.errors import ErrorBody
from inkloom.media.router import router as media_router
from inkloom.moderation.router import router as moderation_router
from inkloom.orders.router import router as orders_router
from inkloom.payments.gateway import PaymentGateway
from inkloom.payments.router import router as payments_router
from inkloom.resources import open_resources
from inkloom.settings import Settings
from inkloom.social.router import router as social_router

ROUTERS = (
    health.router,
    accounts_router,
    app_links_router,
    catalogue_router,
    media_router,
    designs_router,
    social_router,
    moderation_router,
    orders_router,
    payments_router,
)


def create_app(settings: Settings, payment_gateway: PaymentGateway | None) -> FastAPI:
    @asynccontextmanager
    async def lifespan(app: FastAPI) -> AsyncIterator[None]:
        async with open_resources(settings, payment_gateway, pooled=True) as resources:
            app.state.resources = resources
            yield

    app = FastAPI(
        title="Inkloom",
        lifespan=lifespan,
        generate_unique_id_function=lambda route: to_camel(route.name),
        responses={"4XX": {"model": ErrorBody}, 503: {"model": ErrorBody}},
        # The documentation pages load scripts from a third-party host.
        docs_url=None,
        redoc_url=None,
    )
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["ETag"],
    )
    register_error_handler(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
