from inkloom.rendering.scene import Assets, SideScene


def validate_layers(scene: SideScene, fonts: Assets) -> dict[str, tuple[float, float]]:
    """Return the unrotated ink width and height of each layer, by layer id.

    Raise `InvalidInputError` for an unknown glyph id or for ink outside the print area.
    """
    raise NotImplementedError
