"""The format of dev/demo/content.toml."""

import tomllib

from pydantic import BaseModel

from dev.settings import REPOSITORY_DIRECTORY
from inkloom.designs.schemas import Visibility

CONTENT_PATH = REPOSITORY_DIRECTORY / "dev" / "demo" / "content.toml"


class DemoUser(BaseModel, extra="forbid"):
    display_name: str
    bio: str = ""
    avatar_photo: str | None = None
    follows: tuple[str, ...] = ()


class DemoDesign(BaseModel, extra="forbid", frozen=True):
    owner: str
    template_id: str
    title: str | None = None
    color_id: str | None = None
    visibility: Visibility = "public"
    allow_remix: bool = True
    is_remix: bool = False
    liked_by: tuple[str, ...] = ()


class DemoContent(BaseModel, extra="forbid"):
    password: str
    users: dict[str, DemoUser]
    designs: list[DemoDesign]


def read_demo_content() -> DemoContent:
    return DemoContent.model_validate(tomllib.loads(CONTENT_PATH.read_text(encoding="utf-8")))
