from collections.abc import Callable
from typing import ParamSpec, TypeVar, cast

import gevent

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


def run_in_thread_pool(
    function: Callable[Parameters, Result], *args: Parameters.args, **kwargs: Parameters.kwargs
) -> Result:
    """Run CPU-bound `function` on a native thread, so that it does not stall the worker's other greenlets."""
    return cast(Result, gevent.get_hub().threadpool.apply(function, args, kwargs))
