import asyncio
from email.message import EmailMessage
from email.utils import formatdate, make_msgid

import aiosmtplib

from tallyhoop.downloads import build_file_name
from tallyhoop.formats import format_local_time
from tallyhoop.settings import WorkerSettings
from tallyhoop.sheets.content import SheetContent

SMTP_TIMEOUT_SECONDS = 15


def build_sheet_message(
    settings: WorkerSettings, *, content: SheetContent, pdf: bytes, recipient: str
) -> EmailMessage:
    away, home = content.away, content.home
    score = f"{away.team.name} {away.score}, {home.team.name} {home.score}"
    title = "Corrected stat sheet" if content.is_correction else "Stat sheet"

    message = EmailMessage()
    message["From"] = str(settings.mail_sender)
    message["To"] = recipient
    # The header parser would decode an RFC 2047 word in a name, line breaks included.
    message["Subject"] = f"{title}: {score}".replace("=?", "= ?")
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=settings.mail_sender.email.rpartition("@")[2])
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(_build_body(content, score=score), cte="quoted-printable")
    file_name = build_file_name(f"{content.matchup} {title}", extension="pdf")
    message.add_attachment(pdf, maintype="application", subtype="pdf", filename=file_name)
    return message


def send_message(settings: WorkerSettings, message: EmailMessage) -> None:
    password = settings.smtp_password
    asyncio.run(
        aiosmtplib.send(
            message,
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=password.get_secret_value() if password else None,
            use_tls=settings.smtp_security == "tls",
            # True refuses a server without STARTTLS, where the default would send in plain text.
            start_tls=settings.smtp_security == "starttls",
            timeout=SMTP_TIMEOUT_SECONDS,
        )
    )


def _build_body(content: SheetContent, *, score: str) -> str:
    game = content.game
    own_team, _ = content.own_team_first
    introduction = (
        "The game was corrected. The attached stat sheet replaces the earlier one."
        if content.is_correction
        else "Your stat sheet is attached."
    )
    paragraphs = [
        f"Final: {score}\n{format_local_time(game.start_at, game.time_zone)}",
        introduction,
        f"Box score and play-by-play:\n{content.game_url}",
        "For a verified copy, sign in to Tallyhoop with this address and open Stat Sheets.",
        f"You get this mail because you are listed as a coach of {own_team.team.name}. "
        "To stop it, ask the club or school to remove your address from the team.",
    ]
    return "\n\n".join(paragraphs)
