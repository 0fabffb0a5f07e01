"""Development entry point."""

import gc

# At the default threshold, garbage collection takes about a fifth of the import time.
GC_THRESHOLD = 100_000

if __name__ == "__main__":
    gc.set_threshold(GC_THRESHOLD)

    from dev.commands import run_cli

    run_cli()
