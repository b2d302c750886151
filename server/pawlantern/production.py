"""The real adapters, for both production entry points."""

import sys

from pydantic import ValidationError

from pawlantern.core.logging import configure_logging
from pawlantern.core.mailer import SmtpMailer
from pawlantern.core.settings import Settings, SmtpSettings
from pawlantern.services import Services, build_services


def build_production_services() -> Services:
    """Exit with one line for each missing or invalid environment variable."""
    configure_logging()
    try:
        return build_services(Settings(), SmtpMailer(SmtpSettings()))
    except ValidationError as error:
        prefix = "SMTP_" if error.title == SmtpSettings.__name__ else ""
        sys.exit(
            "\n".join(
                f"{prefix}{'_'.join(map(str, problem['loc'])).upper()}: {problem['msg']}"
                for problem in error.errors()
            )
        )
