import ssl
from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from aiosmtpd.smtp import AuthResult

from tallyhoop.players.models import PrivacyMode
from tests.support.certificates import write_loopback_certificate
from tests.support.mail import MailServer, get_attachment
from tests.support.sheets import extract_pdf_text

ANA, BEN = "ana@example.com", "ben@example.com"


@pytest.fixture
def failed_sheet(sheet, worker, mail_server):
    """`sheet`, after every attempt to mail it to Ben was refused."""
    mail_server.refused_addresses.add(BEN)
    worker.run_due_jobs()
    mail_server.refused_addresses.clear()
    return sheet


def test_acceptance_check_9_each_coach_gets_a_message(sheet, worker, mail_server, get_sheet):
    worker.run_due_jobs()

    assert mail_server.get_recipients() == [ANA, BEN]
    assert get_sheet()["sentTo"] == [ANA, BEN]


def test_sheet_is_pending_until_the_worker_mails_it(sheet):
    assert (sheet["sentTo"], sheet["pendingTo"]) == ([], [ANA, BEN])


def test_message_has_the_score_and_an_unverified_pdf(sheet, worker, mail_server):
    worker.run_due_jobs()

    message = mail_server.messages[0]
    assert message["Subject"] == "Stat sheet: River City Storm 0, Northside Hawks 2"
    assert "Unverified copy" in extract_pdf_text(get_attachment(message))


def test_repeated_finalize_mails_nothing_twice(sheet, device, worker, mail_server):
    worker.run_due_jobs()
    device.finalize()
    worker.run_due_jobs()

    assert mail_server.get_recipients() == [ANA, BEN]


def test_refused_address_is_retried_three_times_and_flagged(failed_sheet, mail_server, get_sheet):
    assert mail_server.attempted_addresses.count(BEN) == 4
    assert get_sheet()["failedTo"] == [BEN]


def test_refused_address_neither_blocks_nor_repeats_the_other(failed_sheet, mail_server, get_sheet):
    assert mail_server.get_recipients() == get_sheet()["sentTo"] == [ANA]


def test_retries_back_off(sheet, worker, mail_server):
    worker.change_settings(mail_retry_delay_seconds=3600)
    mail_server.refused_addresses.add(BEN)
    start_time = datetime.now(UTC)

    attempt_counts = []
    for elapsed_hours in (0, 0.9, 1.1, 5, 5.2, 21, 21.3):
        with time_machine.travel(start_time + timedelta(hours=elapsed_hours)):
            worker.run_due_jobs()
        attempt_counts.append(mail_server.attempted_addresses.count(BEN))

    assert attempt_counts == [1, 1, 2, 2, 3, 3, 4]


def test_unreachable_server_flags_every_address(sheet, worker, closed_port, get_sheet):
    worker.change_settings(smtp_port=closed_port)

    worker.run_due_jobs()

    assert get_sheet()["failedTo"] == [ANA, BEN]


def test_resend_mails_only_the_failed_address(failed_sheet, client, coach, worker, mail_server):
    client.post(f"/sheets/{failed_sheet['id']}/resend", user=coach)
    worker.run_due_jobs()

    assert mail_server.get_recipients() == [ANA, BEN]


def test_resend_uses_a_corrected_address(
    failed_sheet, client, factory, coach, team, worker, get_sheet
):
    team.coach_emails = [ANA, "benjamin@example.com"]
    factory.save(team)

    client.post(f"/sheets/{failed_sheet['id']}/resend", user=coach)
    worker.run_due_jobs()

    sheet = get_sheet()
    assert (sheet["sentTo"], sheet["failedTo"]) == ([ANA, "benjamin@example.com"], [])


def test_coach_removed_before_the_send_gets_no_mail(sheet, factory, team, worker, mail_server):
    team.coach_emails = [ANA]
    factory.save(team)

    worker.run_due_jobs()

    assert mail_server.get_recipients() == [ANA]


def test_finalizing_after_a_reopen_mails_a_corrected_sheet(
    sheet, correct_game, worker, mail_server
):
    worker.run_due_jobs()
    correct_game()
    worker.run_due_jobs()

    message = mail_server.messages[-1]
    assert message["Subject"] == "Corrected stat sheet: River City Storm 0, Northside Hawks 5"
    assert "CORRECTED STAT SHEET" in extract_pdf_text(get_attachment(message))


def test_sheet_of_a_reopened_game_is_not_mailed(sheet, device, worker, mail_server):
    device.request("POST", "reopen", json={})

    worker.run_due_jobs()

    assert mail_server.messages == []


def test_mail_follows_a_privacy_change_after_the_build(sheet, factory, player, worker, mail_server):
    for build_job in worker.list_due_jobs():
        worker.run_job(build_job)
    player.profile.privacy_mode = PrivacyMode.HIDDEN
    factory.save(player)

    worker.run_due_jobs()

    assert "Maya" not in extract_pdf_text(get_attachment(mail_server.messages[0]))


def test_encoded_word_in_a_team_name_adds_no_header(sheet, factory, team, worker, mail_server):
    team.name = "=?utf-8?q?Hawks=0D=0AX-Extra:_1?="
    factory.save(team)

    worker.run_due_jobs()

    assert "X-Extra" not in mail_server.messages[0]


def test_starttls_setting_never_falls_back_to_plain_text(sheet, worker, mail_server):
    worker.change_settings(smtp_security="starttls")

    worker.run_due_jobs()

    assert mail_server.attempted_addresses == []


def test_mail_is_sent_over_starttls_with_the_credentials(sheet, worker, tmp_path, monkeypatch):
    certificate_path = write_loopback_certificate(tmp_path)
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    tls_context.load_cert_chain(certificate_path)

    def authenticate(*arguments):
        return AuthResult(success=tuple(arguments[-1]) == (b"mailer", b"secret"))

    with MailServer(
        tls_context=tls_context,
        require_starttls=True,
        auth_required=True,
        authenticator=authenticate,
    ) as server:
        worker.change_settings(
            smtp_port=server.port,
            smtp_security="starttls",
            smtp_username="mailer",
            smtp_password="secret",
        )
        worker.run_due_jobs()

    assert server.get_recipients() == [ANA, BEN]
