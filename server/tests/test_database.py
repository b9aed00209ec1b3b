import pytest

from tallyhoop.database import emit_after_commit


@pytest.fixture
def delivered_messages(database):
    messages = []
    database.add_commit_handler(str, messages.append)
    return messages


def test_message_is_delivered_only_after_the_commit(database, delivered_messages):
    with database.begin() as session:
        emit_after_commit(session, "changed")
        assert delivered_messages == []

    assert delivered_messages == ["changed"]


def test_message_of_a_rolled_back_transaction_is_discarded(database, delivered_messages):
    def fail_transaction():
        with database.begin() as session:
            emit_after_commit(session, "changed")
            raise LookupError

    with pytest.raises(LookupError):
        fail_transaction()

    assert delivered_messages == []
