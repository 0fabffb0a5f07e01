import pytest

from inkloom.designs.content import validate_and_render_scene
from tests.fixtures.designs import create_text_layer


@pytest.fixture
def count_rendered_sides(resources, owner_client, public_design, monkeypatch):
    """Save `public_design` with `changes`, and return the number of printed sides rendered."""
    functions = []
    run_function = resources.process_pool.run_function

    def record_function(function, *arguments):
        functions.append(function)
        return run_function(function, *arguments)

    async def save_changes(**changes):
        url = f"/designs/{public_design['id']}"
        (await owner_client.put(url, json=public_design | changes)).raise_for_status()
        return functions.count(validate_and_render_scene)

    monkeypatch.setattr(resources.process_pool, "run_function", record_function)
    return save_changes


async def test_new_title_renders_no_side(count_rendered_sides):
    assert await count_rendered_sides(title="Renamed") == 0


async def test_edit_renders_only_the_changed_side(count_rendered_sides):
    assert await count_rendered_sides(back={"layers": [create_text_layer()]}) == 1


async def test_new_shirt_color_renders_an_unchanged_side(count_rendered_sides):
    assert await count_rendered_sides(colorId="harbour-mill-classic-tee-black") == 1


async def test_unchanged_side_keeps_its_preview(owner_client, public_design):
    expected_preview = (await owner_client.get(public_design["previewFrontUrl"])).content
    body = public_design | {"back": {"layers": [create_text_layer()]}}

    edited = (await owner_client.put(f"/designs/{public_design['id']}", json=body)).json()

    assert (await owner_client.get(edited["previewFrontUrl"])).content == expected_preview
