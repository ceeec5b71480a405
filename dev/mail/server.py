"""The mail stand-in: SMTP on one port, and its inbox as a web page on another."""

import html
import re

import typer
import uvicorn
from aiosmtpd.controller import Controller
from fastapi import FastAPI
from fastapi.responses import HTMLResponse

from dev.mail.inbox import Inbox, ReceivedMessage

HOST = "127.0.0.1"

PAGE = """<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width">
<meta http-equiv="refresh" content="5">
<link rel="icon" href="data:,">
<title>Development inbox</title>
<style>
  body {{ font: 15px/1.5 system-ui; background: #F6F4EE; color: #1B2326; }}
  main {{ max-width: 44rem; margin: auto; }}
  article {{ background: white; border-radius: 16px; padding: 4px 24px; margin: 16px 0; }}
  pre {{ font: inherit; white-space: pre-wrap; overflow-wrap: anywhere; }}
</style>
<main><h1>Development inbox</h1>{articles}</main>
</html>"""


def render_message(message: ReceivedMessage) -> str:
    body = re.sub(r"https?://\S+", r'<a href="\g<0>">\g<0></a>', html.escape(message.body))
    return (
        f"<article><h2>{html.escape(message.subject)}</h2>"
        f"<p>To {html.escape(message.recipient)}</p><pre>{body}</pre></article>"
    )


def create_inbox_app(inbox: Inbox) -> FastAPI:
    app = FastAPI(openapi_url=None)

    @app.get("/", response_class=HTMLResponse)
    async def render_inbox() -> str:
        articles = "".join(render_message(message) for message in inbox.messages)
        return PAGE.format(articles=articles or "<p>Invitations and reset links appear here.</p>")

    return app


def run_servers(smtp_port: int = 1025, inbox_port: int = 1080) -> None:
    inbox = Inbox()
    controller = Controller(inbox, hostname=HOST, port=smtp_port, ready_timeout=60)
    controller.start()
    try:
        uvicorn.run(create_inbox_app(inbox), host=HOST, port=inbox_port, log_level="warning")
    finally:
        controller.stop()


if __name__ == "__main__":
    typer.run(run_servers)
