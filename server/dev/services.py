"""The services of the dev entry points, with stand-ins in place of outside systems."""

from dev.mailer import ConsoleMailer
from dev.receipts import FakeReceiptVerifier
from dev.settings import DevSettings
from pawlantern.services import Services, build_services


def build_dev_services(settings: DevSettings) -> Services:
    return build_services(settings, ConsoleMailer(), FakeReceiptVerifier())
