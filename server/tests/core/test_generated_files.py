from pawlantern.export_openapi import OPENAPI_PATH, build_openapi_json


def test_openapi_file_matches_the_routes():
    assert OPENAPI_PATH.read_text(encoding="utf-8") == build_openapi_json()
