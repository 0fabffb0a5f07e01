from inkloom.designs.stored_side import STORED_SIDES, list_printed_sides
from inkloom.media.storage import Storage
from inkloom.orders.models import Order
from inkloom.rendering.layers import SideName
from inkloom.rendering.outputs import list_asset_keys, render_print_file


async def ensure_print_files(storage: Storage, order: Order) -> dict[SideName, str]:
    """Render the print files that do not exist yet. Return the storage key of each printed side."""
    sides = STORED_SIDES.validate_python(order.sides)
    prefix = f"print-files/{order.id}"
    keys = {name: f"{prefix}/{name}.png" for name in list_printed_sides(sides)}
    existing_keys = await storage.list_keys(prefix)
    for name, key in keys.items():
        if key not in existing_keys:
            scene = sides[name].scene
            assets = storage.map_files(list_asset_keys(scene, for_print=True))
            await storage.write_file(key, render_print_file(scene, assets))
    return keys
