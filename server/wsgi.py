"""Production entry point for gunicorn and the flask command."""

import logging

from lotmark.app import create_app

logging.basicConfig(level=logging.INFO, format="%(asctime)s %(levelname)s %(name)s %(message)s")

app = create_app()
