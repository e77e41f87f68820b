import json

from dev_environment import PROJECT_DIRECTORY


def load_rule_cases(rule_name):
    """Load the cases that the app's tests also run."""
    return json.loads((PROJECT_DIRECTORY / "dev" / "rule-cases" / f"{rule_name}.json").read_bytes())
