"""The statement that selects a feed page. Its work does not depend on the number of designs.

No single plan suits every user. Scanning the newest designs for followed owners is fast only when
they publish often, and probing each followee's designs is fast only when there are few followees.
So the statement scans at most as many designs as the user has followees, and probes only if that
did not fill the page.
"""

from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    CTE,
    ColumnElement,
    DateTime,
    FromClause,
    Integer,
    Select,
    SQLColumnExpression,
    Uuid,
    bindparam,
    false,
    func,
    literal_column,
    select,
    true,
    tuple_,
    union,
    union_all,
)

from inkloom.accounts.models import IS_USER_ACTIVE, User
from inkloom.designs.models import Design
from inkloom.designs.queries import IS_DESIGN_PUBLIC, is_user_visible
from inkloom.social.models import Follow, Like

AnySelect = Select[*tuple[Any, ...]]

UNUSED_COLUMN_KEYS = {"idempotency_key", "is_removed", "sides", "was_published"}
DESIGN_COLUMNS = [column for column in Design.__table__.c if column.key not in UNUSED_COLUMN_KEYS]
OWNER_COLUMNS = [User.display_name, User.avatar_url]
VIEWER_ID = bindparam("viewer_id", type_=Uuid())
FOLLOWING_COUNT = bindparam("following_count", type_=Integer)
IS_AFTER_CURSOR = tuple_(Design.published_at, Design.id) < tuple_(
    bindparam("cursor_time", type_=DateTime(timezone=True)), bindparam("cursor_id", type_=Uuid())
)


def has_row(*conditions: ColumnElement[bool]) -> ColumnElement[bool]:
    """Look up one row by key. EXISTS could be planned as a join that reads all of a user's rows."""
    return select(true()).where(*conditions).scalar_subquery().is_(true())


def is_followed(owner_id: SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    return has_row(Follow.follower_id == VIEWER_ID, Follow.followee_id == owner_id)


def is_active(owner_id: SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    return has_row(User.id == owner_id, IS_USER_ACTIVE)


def has_fewer_rows(source: CTE, row_count: int) -> ColumnElement[bool]:
    return select(func.count()).select_from(source).scalar_subquery() < row_count


def sort_newest_first(query: AnySelect) -> AnySelect:
    columns = query.selected_columns
    return query.order_by(columns.published_at.desc(), columns.id.desc())


def limit_to_newest(query: AnySelect, row_count: int) -> AnySelect:
    # With a literal limit, PostgreSQL can reuse one generic plan.
    return sort_newest_first(query).limit(literal_column(str(row_count)))


def select_sort_keys(source: FromClause) -> AnySelect:
    return select(source.c.published_at, source.c.id)


def select_public_designs(*conditions: ColumnElement[bool]) -> AnySelect:
    return select(Design.published_at, Design.id).where(IS_DESIGN_PUBLIC, *conditions)


def select_designs_by_owner(owner_id: SQLColumnExpression[UUID], row_count: int) -> AnySelect:
    query = select_public_designs(Design.owner_id == owner_id, IS_AFTER_CURSOR)
    return limit_to_newest(query.correlate_except(Design), row_count)


def select_followed_by_scan(row_count: int) -> AnySelect:
    window = (
        sort_newest_first(select_public_designs(IS_AFTER_CURSOR).add_columns(Design.owner_id))
        .limit(FOLLOWING_COUNT)
        .subquery("scan_window")
    )
    owner_id = window.c.owner_id
    return limit_to_newest(
        select_sort_keys(window).where(is_followed(owner_id), is_active(owner_id)), row_count
    )


def select_followed_by_probe(row_count: int) -> AnySelect:
    """The newest `row_count` designs belong to the `row_count` followees who published last."""
    latest_design = select_designs_by_owner(Follow.followee_id, 1).lateral("latest_design")
    followees = (
        sort_newest_first(select_sort_keys(latest_design).add_columns(Follow.followee_id))
        .join_from(Follow, latest_design, true())
        .where(Follow.follower_id == VIEWER_ID)
        # OFFSET keeps `is_active` outside, where it is evaluated for the first rows only.
        .offset(literal_column("0"))
        .subquery("followees")
    )
    owners = limit_to_newest(
        select(followees).where(is_active(followees.c.followee_id)), row_count
    ).subquery("owners")
    designs = select_designs_by_owner(owners.c.followee_id, row_count).lateral("owner_designs")
    return limit_to_newest(select_sort_keys(designs).join_from(owners, designs, true()), row_count)


def select_recent(row_count: int, condition: ColumnElement[bool]) -> AnySelect:
    query = select_public_designs(
        condition, is_user_visible(VIEWER_ID), ~is_followed(Design.owner_id)
    )
    return limit_to_newest(
        query.join(Design.owner).add_columns(false().label("is_followed")), row_count
    )


def select_followed_then_recent(row_count: int) -> FromClause:
    scanned = select_followed_by_scan(row_count).cte("scanned")
    probed = select_followed_by_probe(row_count).where(has_fewer_rows(scanned, row_count))
    followed = union(select(scanned), probed).cte("followed")
    return union_all(
        select(followed, true().label("is_followed")),
        select_recent(row_count, has_fewer_rows(followed, row_count)),
    ).subquery("page")


@cache
def build_feed_query(row_count: int, starts_with_followed: bool) -> AnySelect:
    """Select the columns of each design and of its owner, `liked` and `is_followed`.

    Execute the statement with a value for each named parameter.
    """
    page = (
        select_followed_then_recent(row_count)
        if starts_with_followed
        else select_recent(row_count, IS_AFTER_CURSOR).subquery("page")
    )
    is_liked = has_row(Like.user_id == VIEWER_ID, Like.design_id == Design.id)
    return (
        select(*DESIGN_COLUMNS, *OWNER_COLUMNS, is_liked.label("liked"), page.c.is_followed)
        .join_from(page, Design, Design.id == page.c.id)
        .join(Design.owner)
        .order_by(page.c.is_followed.desc(), page.c.published_at.desc(), page.c.id.desc())
        .limit(literal_column(str(row_count)))
    )
