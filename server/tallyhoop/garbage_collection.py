import gc


def tune_garbage_collector() -> None:
    """Call once the app is created. With the defaults, pauses dominate the streams' latency.

    The older generations' thresholds stay low because a closed stream leaves reference cycles,
    which only a full collection frees.
    """
    gc.collect()
    # Modules, routes and models live as long as the process, so no collection need visit them.
    gc.freeze()
    gc.set_threshold(10_000, 5, 5)
