"""A mailer that prints instead of sending, and keeps the latest emails for `GET /dev/emails`."""

from collections import deque

from pawlantern.core.mailer import Email


class ConsoleMailer:
    def __init__(self) -> None:
        self.sent_emails: deque[Email] = deque(maxlen=200)

    async def send_email(self, email: Email) -> None:
        self.sent_emails.append(email)
        print(f"Email to {email.recipient}: {email.subject}\n{email.body}", flush=True)
