"""Runs the fake SMTP server and the panel's endpoints, with the API's settings."""

import logging
import os

import uvicorn

from devtools.mailbox import run_smtp_server
from devtools.panel import create_panel_app
from shiftmark.config import Settings

if __name__ == "__main__":
    logging.basicConfig(format="%(message)s")
    logging.getLogger("devtools").setLevel(logging.INFO)
    settings = Settings()
    with run_smtp_server(settings.smtp_port) as mailbox:
        uvicorn.run(
            create_panel_app(settings, mailbox),
            host="127.0.0.1",
            port=int(os.environ["DEV_SERVER_PORT"]),
            log_level="warning",
            # Ctrl-C arrives twice, and the second one would abort a lifespan with a traceback.
            lifespan="off",
        )
