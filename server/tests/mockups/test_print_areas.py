import numpy as np
import pytest
from PIL import Image
from scipy import ndimage

from dev.settings import CATALOGUE_DIRECTORY
from tools.mockups.print_areas import read_style_sides

SEAM_CLEARANCE_CM = 1.5
HEM_CLEARANCE_CM = 3
# Drawcords hang over the print. Everything else that covers the body is wider than their knots.
MAX_DRAWCORD_WIDTH_CM = 2
SIDES = {side.map_directory.name: side for side in read_style_sides(CATALOGUE_DIRECTORY)}


def is_on_body_panel(side, offset_cm=0):
    printable = np.asarray(Image.open(side.map_directory / "printable.webp").getchannel(0))
    body = ndimage.grey_closing(printable, round(MAX_DRAWCORD_WIDTH_CM * side.pixels_per_cm))
    left, top, right, _ = map(round, side.get_print_box(SEAM_CLEARANCE_CM))
    bottom = round(side.get_print_box(HEM_CLEARANCE_CM)[3])
    offset = round(offset_cm * side.pixels_per_cm)
    return body[top + offset : bottom + offset, left:right].min() > 127


@pytest.mark.parametrize("name", SIDES)
def test_print_area_is_clear_of_seams_pocket_and_hood(name):
    assert is_on_body_panel(SIDES[name])


@pytest.mark.parametrize(
    ("name", "offset_cm"),
    [
        pytest.param("northfell-pullover-hoodie-front", 4, id="pocket"),
        pytest.param("northfell-pullover-hoodie-front", -7, id="hood"),
        pytest.param("fieldhouse-baseball-raglan-back", -7, id="raglan seam"),
    ],
)
def test_print_area_moved_onto_another_panel_is_detected(name, offset_cm):
    assert not is_on_body_panel(SIDES[name], offset_cm)
