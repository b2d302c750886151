import subprocess
import sys

from dev.settings import SERVER_DIRECTORY

ENVIRONMENT = {
    "DATABASE_URL": "postgresql://localhost/unused",
    "REDIS_URL": "redis://localhost",
    "SECRET_KEY": "x" * 32,
    "MEDIA_DIRECTORY": "unused",
    "SMTP_HOST": "localhost",
    "SMTP_SENDER": "hello@example.com",
}


def run_python(code, environment):
    command = [sys.executable, "-c", code]
    return subprocess.run(
        command, cwd=SERVER_DIRECTORY, env=environment, capture_output=True, text=True
    )


def test_server_refuses_to_start_without_its_secret_key():
    result = run_python("import pawlantern.main", ENVIRONMENT | {"SECRET_KEY": ""})
    assert (result.returncode, result.stderr) == (1, "SECRET_KEY: Field required\n")


def test_production_entries_import_nothing_from_dev():
    code = "import sys, pawlantern.main, pawlantern.worker; print('dev' in sys.modules)"
    assert run_python(code, ENVIRONMENT).stdout == "False\n"
