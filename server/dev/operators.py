"""The test login of the operator console."""

from sqlalchemy.ext.asyncio import AsyncSession

from dev.settings import DevSettings
from pawlantern.core.database import create_engine
from pawlantern.operator_console.operators import save_operator

TEST_OPERATOR_USERNAME = "operator"
TEST_OPERATOR_PASSWORD = "pawlantern-dev"


async def create_test_operator(settings: DevSettings) -> None:
    engine = create_engine(settings.database_url)
    async with AsyncSession(engine) as session, session.begin():
        await save_operator(session, TEST_OPERATOR_USERNAME, TEST_OPERATOR_PASSWORD)
    await engine.dispose()
