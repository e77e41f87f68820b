"""Prints the server's results for a JSON file of geometry cases, to compare with the app's."""

import json
import sys
from pathlib import Path
from typing import Any

from tabbas.territories.geometry import (
    Coordinates,
    compute_haversine_distance_m,
    find_polygon_error,
    is_point_in_polygon,
)

FUNCTIONS = {
    "containment": lambda case: is_point_in_polygon(Coordinates(**case["point"]), case["polygon"]),
    "distance": lambda case: compute_haversine_distance_m(*(Coordinates(**end) for end in case)),
    "validity": find_polygon_error,
}

if __name__ == "__main__":
    function_name, cases_path = sys.argv[1:]
    cases: list[Any] = json.loads(Path(cases_path).read_text())
    json.dump([FUNCTIONS[function_name](case) for case in cases], sys.stdout)
