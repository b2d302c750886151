"""Print the emergency guide as the JSON that the app bundles."""

from pawlantern.clinical.emergency_guide import build_emergency_guide

if __name__ == "__main__":
    print(build_emergency_guide().model_dump_json(by_alias=True, indent=2))
