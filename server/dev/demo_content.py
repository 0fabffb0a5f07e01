from inkloom.resources import Resources


async def import_demo_content(resources: Resources) -> None:
    """Create the demo users and their designs, unless they exist."""
